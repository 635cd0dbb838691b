import {matchesSearch, nameKey, type Delivery} from '@coffee/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {FilterChips, TextField} from '../../../components';

interface Props {
  value: string;
  onChange: (supplier: string) => void;
  error?: string;
  /** Each supplier's latest, newest first. */
  deliveries: readonly Delivery[];
}

const MOST_SUGGESTIONS = 6;

export function SupplierField({deliveries, ...field}: Props): ReactElement {
  const suppliers = deliveries.map(delivery => delivery.supplier);
  const options = suppliers
    .filter(name => nameKey(name) !== nameKey(field.value))
    .filter(name => matchesSearch(name, field.value))
    .slice(0, MOST_SUGGESTIONS)
    .map(name => ({value: name, label: name}));
  return (
    <View>
      <TextField
        label="Supplier"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...field}
      />
      {options.length > 0 && (
        <FilterChips
          label="Earlier suppliers"
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </View>
  );
}
