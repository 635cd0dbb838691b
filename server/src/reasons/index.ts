import {REASONS} from '@coffee/domain';
import type {Reason} from '@coffee/domain';
import {manner} from './cues/manner';
import {packaging} from './cues/packaging';
import {taste} from './cues/taste';
import {temperature} from './cues/temperature';
import {value} from './cues/value';
import {wait} from './cues/wait';
import {gotSomethingElse, wrongOrder} from './cues/wrongOrder';
import {isEnglish} from './language';
import {withoutNames} from './names';
import {isBesideThePoint, isDenied, isWishedFor} from './negation';
import type {Cues} from './phrases';
import {wordsOf} from './words';

const CUES: Record<Reason, Cues> = {
  wait,
  temperature,
  taste,
  wrong_order: wrongOrder,
  manner,
  value,
  packaging,
};

function complains(whole: string, cues: Cues): boolean {
  const text = whole.replace(cues.harmless, ',');
  const leadUps = (cue: RegExp): string[] =>
    [...text.matchAll(cue)].map(({index}) => text.slice(0, index));
  return (
    text.search(cues.certain) >= 0 ||
    leadUps(cues.faults).some(before => !isDenied(before)) ||
    leadUps(cues.virtues).some(
      before => isDenied(before) || isWishedFor(before),
    )
  );
}

function countHints(whole: string, {harmless, faults, hints}: Cues): number {
  return whole
    .replace(harmless, ',')
    .split(/(?<= )(?:[.,]|but|though)(?= )/)
    .filter(clause => !isBesideThePoint(clause) && clause.search(faults) < 0)
    .flatMap(clause => clause.match(hints) ?? []).length;
}

/** The customer was unhappy, so what they speak of most, other than to praise it, is likely why. */
function mostHintedAt(text: string): Reason[] {
  const counts = REASONS.map(reason => countHints(text, CUES[reason]));
  const most = Math.max(1, ...counts);
  const leading = REASONS.filter((_, i) => counts[i] === most);
  return leading.length <= 2 ? leading : [];
}

/**
 * What a comment in English complains of; nothing for any other language. `names` are those of
 * the shop's products and options, whose words are no complaint.
 */
export function suggestReasons(
  comment: string,
  names: readonly string[] = [],
): Reason[] {
  const text = withoutNames(` . ${wordsOf(comment).join(' ')} . `, names);
  if (!isEnglish(text.trim().split(' '))) return [];
  const plain = REASONS.filter(
    reason =>
      complains(text, CUES[reason]) ||
      (reason === 'wrong_order' && gotSomethingElse(text)),
  );
  return plain.length > 0 ? plain : mostHintedAt(text);
}
