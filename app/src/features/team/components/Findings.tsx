import type {BaristasReport, Period} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListRow, RowGroup, SectionHeading} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {scoreText} from '../wording/scores';
import {isSlipping, nameOf} from '../wording/findings';

/** The few things in a report that chance does not explain and the owner can act on. */
export function Findings({
  report,
  period,
}: {
  report: BaristasReport;
  period: Period;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const active = report.baristas.filter(barista => barista.active);
  const rows = [
    ...active
      .filter(({trend}) => isSlipping(trend))
      .map(({staffId: id, displayName, trend}) => (
        <ListRow
          key={id}
          icon="trending-down"
          iconTone="negative"
          title={`${displayName}’s ratings are slipping`}
          subtitle={`${scoreText(trend.recent)} in the last 4 weeks; ${scoreText(trend.earlier)} before`}
          onPress={() => navigation.navigate('BaristaDetail', {id, period})}
        />
      )),
    ...report.drinks.flatMap(drink => {
      const {productId, name, verdict} = drink;
      const open = (): void =>
        navigation.navigate('DrinkDetail', {productId, period});
      if (verdict === 'weak' || verdict === 'unclear') {
        return (
          <ListRow
            key={productId}
            icon="local-cafe"
            iconTone="negative"
            title={`${name} is rated low${verdict === 'weak' ? ' for everyone' : ''}`}
            subtitle={`${scoreText(drink)}; other orders ${scoreText(drink.others)}`}
            onPress={open}
          />
        );
      }
      return drink.baristas
        .filter(
          ({needsHelp, staffId}) =>
            needsHelp && active.some(one => one.staffId === staffId),
        )
        .map(maker => (
          <ListRow
            key={productId + maker.staffId}
            icon="school"
            iconTone="warning"
            title={`${nameOf(report, maker.staffId)} may need help with ${name}`}
            subtitle={`${scoreText(maker)}; the others ${scoreText(maker.others)}`}
            onPress={open}
          />
        ));
    }),
  ];
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title="Worth a look" />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}
