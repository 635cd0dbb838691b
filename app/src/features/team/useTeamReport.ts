import {lastDays, type BaristasReport, type Period} from '@coffee/domain';
import {useState} from 'react';
import {useFormat} from '../../components';
import {RATING_DAYS} from '../../config';
import {useRead, type Loaded} from '../../store';

export interface TeamReport {
  report: Loaded<BaristasReport>;
  period: Period;
  setPeriod: (period: Period) => void;
}

/** The team's figures for a period that the screen may change. */
export function useTeamReport(initial?: Period): TeamReport {
  const {today} = useFormat();
  const [chosen, setPeriod] = useState(initial);
  const period = chosen ?? lastDays(RATING_DAYS, today);
  return {report: useRead('getBaristasReport', period), period, setPeriod};
}
