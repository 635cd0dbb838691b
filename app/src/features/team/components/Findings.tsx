import {findingsOf} from '@coffee/domain';
import type {BaristasReport, Finding, Period} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {Button, ListRow, RowGroup, useFormat} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {wordFinding} from '../wording/worthALook';
import {PeriodHeading} from './PeriodHeading';

const AT_FIRST = 5;

export function Findings({
  report,
  period,
}: {
  report: BaristasReport;
  period: Period;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const format = useFormat();
  const [all, setAll] = useState(false);
  const findings = findingsOf(report);
  if (findings.length === 0) return null;

  function open(finding: Finding): void {
    if (finding.kind === 'time') navigation.navigate('TimesOfDay', {period});
    else if (finding.kind === 'drink' || finding.kind === 'helpWithDrink') {
      const {productId} = finding.drink;
      navigation.navigate('DrinkDetail', {productId, period});
    } else {
      const {staffId} = finding.barista;
      if (finding.kind === 'short' || finding.kind === 'leftOpen')
        navigation.navigate('BaristaShifts', {staffId, period});
      else navigation.navigate('BaristaDetail', {id: staffId, period});
    }
  }

  return (
    <>
      <PeriodHeading title="Worth a look" period={period} />
      <RowGroup>
        {findings.slice(0, all ? undefined : AT_FIRST).map((finding, i) => (
          <ListRow
            key={i}
            {...wordFinding(finding, format)}
            onPress={() => open(finding)}
          />
        ))}
      </RowGroup>
      {!all && findings.length > AT_FIRST && (
        <Button
          variant="plain"
          label={`Show all ${findings.length}`}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}
