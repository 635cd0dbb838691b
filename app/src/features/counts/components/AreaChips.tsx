import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {FilterChips} from '../../../components';
import {space} from '../../../utils/theme';
import type {SheetRow} from '../rows';
import type {Areas} from '../useAreas';

/** An area, the items that are in none, or null for the whole shop. */
export type AreaChoice = SheetRow['areaId'] | null;

interface Props {
  areaIds: readonly SheetRow['areaId'][];
  areas: Areas;
  value: AreaChoice;
  onChange: (choice: AreaChoice) => void;
}

/** One line however many areas there are, which leaves the list room above the keyboard. */
export function AreaChips({areaIds, areas, ...choice}: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      <FilterChips<AreaChoice>
        label="Storage area"
        options={[
          {value: null, label: 'All'},
          ...areaIds.map(value => ({value, label: areas.nameOf(value)})),
        ]}
        {...choice}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -space.lg},
  chips: {paddingHorizontal: space.lg},
});
