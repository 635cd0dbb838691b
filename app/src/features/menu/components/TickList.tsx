import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, FilterChip, Row, Text} from '../../../components';

interface Props {
  /** In order, each group's together. */
  choices: readonly {id: string; name: string; group: string}[];
  value: readonly string[];
  onChange: (ids: string[]) => void;
}

/** Any number of choices, under their groups' names. */
export function TickList({choices, value, onChange}: Props): ReactElement[] {
  const set = (ids: string[], ticked: boolean): void =>
    onChange([
      ...value.filter(id => !ids.includes(id)),
      ...(ticked ? ids : []),
    ]);
  return [...new Set(choices.map(({group}) => group))].map(group => {
    const held = choices.filter(choice => choice.group === group);
    const ids = held.map(({id}) => id);
    const hasAll = ids.every(id => value.includes(id));
    const toggle = hasAll ? 'Clear' : 'Select all';
    return (
      <View key={group}>
        <Row spread>
          <Text variant="label" bold tone="muted">
            {group}
          </Text>
          <Button
            variant="plain"
            label={toggle}
            accessibilityLabel={`${toggle}: ${group}`}
            onPress={() => set(ids, !hasAll)}
          />
        </Row>
        <Row wrap gap="xs">
          {held.map(({id, name}) => (
            <FilterChip
              key={id}
              label={name}
              selected={value.includes(id)}
              onPress={() => set([id], !value.includes(id))}
            />
          ))}
        </Row>
      </View>
    );
  });
}
