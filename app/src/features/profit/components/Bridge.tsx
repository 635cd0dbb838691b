import {bridgeOf, type Profit} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Card,
  KeyValue,
  SectionHeading,
  Text,
  useFormat,
} from '../../../components';

const STEPS = [
  ['taxCollected', 'Tax you pass on'],
  ['taxPaid', 'Tax you get back'],
  ['stockBought', 'Stock bought'],
  ['stockUsed', 'Stock used or lost'],
] as const;

/** From Finance's Net to profit, where anything lies between them. */
export function Bridge({report}: {report: Profit}): ReactElement | null {
  const format = useFormat();
  const bridge = bridgeOf(report);
  const steps = STEPS.filter(([step]) => bridge[step] !== 0);
  if (steps.length === 0) return null;
  return (
    <>
      <SectionHeading title="Why profit differs from Net" />
      <Card accessibilityLabel="From Net to profit">
        <KeyValue strong label="Net" value={format.money(report.net)} />
        {steps.map(([step, label]) => (
          <KeyValue
            key={step}
            label={label}
            value={format.signedMoney(bridge[step])}
          />
        ))}
        <KeyValue strong label="Profit" value={format.money(report.profit)} />
        <Text variant="caption" tone="muted">
          Net counts stock when you buy it. Profit counts it when it leaves the
          shelf.
        </Text>
      </Card>
    </>
  );
}
