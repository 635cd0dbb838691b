import {matchesSearch, searchKey} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {space} from '../../utils/theme';
import {Button} from '../ui/Button';
import {FieldButton, type FieldProps} from '../ui/FieldFrame';
import {Icon} from '../ui/Icon';
import {Fill} from '../ui/Layout';
import {SearchField} from '../ui/SearchField';
import type {Option} from '../ui/Segments';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {Sheet} from './Sheet';

export interface PickerOption<T> extends Option<T> {
  detail?: string;
  /** Found by search, not shown. */
  keywords?: string;
}

interface Picking<T> {
  options: readonly PickerOption<T>[];
  value?: T | null;
  onChange: (value: T) => void;
  /** Offers to add what is missing, given what was typed in the search. */
  create?: {label: string; onPress: (typed: string) => unknown};
}

const SEARCH_FROM = 8;

/** Those whose label starts with what was typed come first: EUR before "WIR Euro". */
function search<T>(
  options: readonly PickerOption<T>[],
  typed: string,
): PickerOption<T>[] {
  const start = searchKey(typed);
  const rank = ({label}: PickerOption<T>): number =>
    searchKey(label).startsWith(start) ? 0 : 1;
  return options
    .filter(({label, detail = '', keywords = ''}) =>
      matchesSearch(`${label} ${detail} ${keywords}`, typed),
    )
    .sort((a, b) => rank(a) - rank(b));
}

/** A list to pick from in a sheet, with a search once it is long. Each option has the role "radio". */
export function PickerSheet<T>({
  title,
  onClose,
  options,
  value,
  onChange,
  create,
}: Picking<T> & {title: string; onClose: () => void}): ReactElement {
  const [typed, setTyped] = useState('');
  const long = options.length >= SEARCH_FROM;
  const shown = typed ? search(options, typed) : options;

  function pick(option: PickerOption<T>): void {
    onClose();
    onChange(option.value);
  }

  const row = (option: PickerOption<T>): ReactElement => (
    <Touchable
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      onPress={() => pick(option)}
      style={styles.option}>
      <Fill>
        <Text>{option.label}</Text>
        {option.detail ? (
          <Text variant="label" tone="muted">
            {option.detail}
          </Text>
        ) : null}
      </Fill>
      {option.value === value && <Icon name="check" tone="accent" />}
    </Touchable>
  );
  const nothing = (
    <Text tone="muted" align="center" style={styles.nothing}>
      {typed ? `Nothing matches “${typed}”` : 'Nothing to choose from yet'}
    </Text>
  );
  const footer = create && (
    <Button
      variant="outline"
      icon="add"
      label={create.label}
      onPress={() => {
        onClose();
        create.onPress(typed.trim());
      }}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} tall={long} footer={footer}>
      {long ? (
        <>
          <SearchField
            label="Search"
            value={typed}
            onChange={setTyped}
            style={styles.search}
            onSubmit={() => shown.length === 1 && shown.forEach(pick)}
          />
          <FlatList
            data={shown}
            keyExtractor={option => String(option.value)}
            renderItem={({item}) => row(item)}
            initialNumToRender={16}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={nothing}
            contentContainerStyle={styles.list}
          />
        </>
      ) : (
        <View>{shown.length ? shown.map(row) : nothing}</View>
      )}
    </Sheet>
  );
}

export function PickerField<T>({
  options,
  value,
  onChange,
  create,
  ...field
}: FieldProps & Picking<T> & {placeholder?: string}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...field}
        icon="expand-more"
        text={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={field.label}
          onClose={() => setOpen(false)}
          {...{options, value, onChange, create}}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  list: {paddingHorizontal: space.lg},
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  nothing: {padding: space.xl},
});
