import type {Finding, HardTime} from '@coffee/domain';
import type {Format, IconName} from '../../../components';
import {plural} from '../../../utils/plural';
import type {Tone} from '../../../utils/theme';
import {clockText, DAY_PART_NAMES, explainTangle, sideName} from './findings';
import {oneDecimal, scoreText} from './scores';

const DAYS = {all: 'Every day', weekdays: 'Weekdays', weekends: 'Weekends'};

/** "Weekdays 08:00 – 09:00". */
export function hardTimeName({days, fromHour, toHour}: HardTime): string {
  if (toHour - fromHour === 24) return DAYS[days];
  const hours = `${clockText(fromHour)} – ${clockText(toHour)}`;
  return days === 'all' ? hours : `${DAYS[days]} ${hours}`;
}

interface Wording {
  icon: IconName;
  iconTone: Tone;
  title: string;
  subtitle: string;
}

export function wordFinding(finding: Finding, format: Format): Wording {
  if (finding.kind === 'time') {
    const {time} = finding;
    return {
      icon: 'schedule',
      iconTone: 'warning',
      title: `${hardTimeName(time)} ${time.days === 'all' ? 'is' : 'are'} rated low`,
      subtitle: `${scoreText(time)}, where other times get ${oneDecimal(time.expected)}.`,
    };
  }
  if (finding.kind === 'drink') {
    const {drink} = finding;
    return drink.verdict === 'weak'
      ? {
          icon: 'local-cafe',
          iconTone: 'negative',
          title: `${drink.name} is rated low for everyone`,
          subtitle: `${scoreText(drink)}, where other orders get ${oneDecimal(drink.expected)}.`,
        }
      : {
          icon: 'help-outline',
          iconTone: 'warning',
          title: `Orders with ${drink.name} are rated low`,
          subtitle: `${scoreText(drink)}. The ratings do not yet show why.`,
        };
  }

  const {barista} = finding;
  const {displayName: name, trend, cash} = barista;
  const change = `${sideName(trend.recent, format)}: ${scoreText(trend.recent)}. Before: ${scoreText(trend.earlier)}.`;
  switch (finding.kind) {
    case 'below':
      return {
        icon: 'arrow-downward',
        iconTone: 'negative',
        title: `${name} is rated below the others`,
        subtitle: `${scoreText(barista)}, where others get ${oneDecimal(barista.expected)} on the same hours and drinks.`,
      };
    case 'slipping':
      return {
        icon: 'trending-down',
        iconTone: 'negative',
        title: `${name}’s ratings are slipping`,
        subtitle: change,
      };
    case 'improving':
      return {
        icon: 'trending-up',
        iconTone: 'positive',
        title: `${name}’s ratings are improving`,
        subtitle: change,
      };
    case 'tangled':
      return {
        icon: 'help-outline',
        iconTone: 'warning',
        title: `The ${barista.tangle?.with} that only ${name} covers are rated low`,
        subtitle: `${scoreText(barista)}. ${explainTangle(barista)}`,
      };
    case 'helpWithDrink':
    case 'helpAtTime':
      return {
        icon: 'school',
        iconTone: 'warning',
        title:
          finding.kind === 'helpWithDrink'
            ? `${name} may need help with ${finding.drink.name}`
            : `${name} may need help ${DAY_PART_NAMES[finding.own.part].toLowerCase()}`,
        subtitle: `${scoreText(finding.own)}. The others: ${scoreText(finding.own.others)}.`,
      };
    case 'short':
      return {
        icon: 'point-of-sale',
        iconTone: 'negative',
        title: `The till is often short on ${name}’s shifts`,
        subtitle: `${cash.shortShifts} of ${plural(cash.countedShifts, 'count')}, ${format.money(-cash.short)} in all.`,
      };
    case 'leftOpen':
      return {
        icon: 'warning-amber',
        iconTone: 'warning',
        title: `${name}’s shifts are often left open`,
        subtitle: `${barista.leftOpenShifts} of ${plural(barista.shiftCount, 'shift')}.`,
      };
  }
}
