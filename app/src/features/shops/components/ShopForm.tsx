import {FIRST_DATE, shopSchema, type Shop} from '@coffee/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo, useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import type {z} from 'zod';
import {
  FormPage,
  Notice,
  NumberField,
  PickerField,
  TextField,
} from '../../../components';
import {useField} from '../../../utils/useField';
import {changesRate, rateRule, rateText, TaxFromField} from '../../profit';
import {currencyOptions, devicePreset, zoneOptions} from '../choices';

const rules = shopSchema
  .pick({
    name: true,
    address: true,
    currency: true,
    timeZone: true,
    measures: true,
  })
  .extend({taxRate: rateRule});

export type ShopValues = z.output<typeof rules> & {applyFrom?: string};

const MEASURES = [
  {value: 'metric', label: 'Metric', detail: 'kg, g, L, ml'},
  {value: 'us', label: 'US', detail: 'lb, oz, gal, qt, pt, fl oz'},
] as const;

interface Props {
  /** Without one, the form creates a shop. */
  shop?: Shop;
  onSave: (values: ShopValues) => Promise<void>;
  /** The shop's date, where there is a shop. */
  today?: string;
  currencyWarning?: (currency: string) => string | undefined;
}

export function ShopForm({
  shop,
  today,
  onSave,
  currencyWarning,
}: Props): ReactElement {
  const [start] = useState<z.input<typeof rules>>(() => {
    const {name, address, currency, timeZone} = shop ?? {
      name: '',
      address: '',
      ...devicePreset(),
    };
    return {
      name,
      address,
      currency,
      timeZone,
      measures: shop?.measures ?? 'metric',
      taxRate: rateText(shop?.taxRate),
    };
  });
  const zones = useMemo(() => zoneOptions(start.timeZone), [start]);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(rules),
    defaultValues: start,
  });
  const currency = useField(control, 'currency');
  const warning = currencyWarning?.(currency.value);
  const rate = useField(control, 'taxRate');
  const isNewRate = changesRate(rate.value, shop?.taxRate);
  const [chosenDate, setChosenDate] = useState<string>();
  // A first rate is usually one that the shop has always had.
  const taxFrom =
    chosenDate ??
    (isNewRate ? shop?.taxFrom && today : shop?.taxFrom) ??
    FIRST_DATE;
  const isMoved = !!shop?.taxRate && taxFrom !== shop.taxFrom;
  return (
    <FormPage
      title={shop ? 'Shop details' : 'Create shop'}
      saveLabel={shop ? 'Save' : 'Create shop'}
      dirty={formState.isDirty || isMoved}
      onSave={handleSubmit(values =>
        onSave(isNewRate || isMoved ? {...values, applyFrom: taxFrom} : values),
      )}>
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
      {shop && (
        <NumberField
          label="Tax rate"
          trailing="%"
          hint="Optional: the VAT or sales tax in your prices"
          {...rate}
        />
      )}
      {(isNewRate || !!shop?.taxRate) && (
        <TaxFromField value={taxFrom} onChange={setChosenDate} />
      )}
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
      <PickerField
        label="Measures"
        options={MEASURES}
        hint="How quantities are shown. Changing it changes no stock."
        {...useField(control, 'measures')}
      />
    </FormPage>
  );
}
