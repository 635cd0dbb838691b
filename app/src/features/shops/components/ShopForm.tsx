import {shopSchema, type Shop} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo, useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {FormPage, Notice, PickerField, TextField} from '../../../components';
import {useField} from '../../../utils/useField';
import {currencyOptions, devicePreset, zoneOptions} from '../choices';

const rules = shopSchema.pick({
  name: true,
  address: true,
  currency: true,
  timeZone: true,
});

export type ShopValues = Pick<
  Shop,
  'name' | 'address' | 'currency' | 'timeZone'
>;

interface Props {
  /** Without one, the form creates a shop. */
  shop?: Shop;
  onSave: (values: ShopValues) => Promise<void>;
  currencyWarning?: (currency: string) => string | undefined;
}

export function ShopForm({shop, onSave, currencyWarning}: Props): ReactElement {
  const [start] = useState<ShopValues>(() => {
    const {name, address, currency, timeZone} = shop ?? {
      name: '',
      address: '',
      ...devicePreset(),
    };
    return {name, address, currency, timeZone};
  });
  const zones = useMemo(() => zoneOptions(start.timeZone), [start]);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(rules),
    defaultValues: start,
  });
  const currency = useField(control, 'currency');
  const warning = currencyWarning?.(currency.value);
  return (
    <FormPage
      title={shop ? 'Shop details' : 'Create shop'}
      saveLabel={shop ? 'Save' : 'Create shop'}
      dirty={formState.isDirty}
      onSave={handleSubmit(onSave)}>
      <TextField
        label="Name"
        autoCapitalize="words"
        {...useField(control, 'name')}
      />
      <TextField
        label="Address"
        autoComplete="street-address"
        hint="Optional"
        {...useField(control, 'address')}
      />
      <PickerField
        label="Currency"
        options={currencyOptions}
        disabled={shop?.currencyLocked}
        hint={
          shop?.currencyLocked
            ? 'Fixed, because the shop has money records.'
            : 'It becomes fixed with the first sale or expense.'
        }
        {...currency}
      />
      {warning ? <Notice tone="warning" message={warning} /> : null}
      <PickerField
        label="Time zone"
        options={zones}
        hint={
          shop
            ? 'Past records stay on their days.'
            : 'Decides when the shop’s day starts.'
        }
        {...useField(control, 'timeZone')}
      />
    </FormPage>
  );
}
