import {REASONS} from '@coffee/domain';
import type {Reason} from '@coffee/domain';
import {CUES} from './cues';
import {gotSomethingElse} from './cues/wrongOrder';
import {isEnglish} from './language';
import {withoutNames} from './names';
import {isBesideThePoint, isDenied, isWishedFor} from './negation';
import type {Cues} from './phrases';
import {wordsOf} from './words';

/** Only so much of a comment is read, which bounds the time that one takes. */
const MOST_WORDS = 150;

/** Settles a tie. */
const SUREST_HINTS: Reason[] = [
  'value',
  'wait',
  'temperature',
  'packaging',
  'manner',
  'wrong_order',
  'taste',
];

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
    .split(
      /(?<= )(?:[.,]|but|though|although|when|until|except|shame|pity|apart|just)(?= )/,
    )
    .filter(clause => !isBesideThePoint(clause) && clause.search(faults) < 0)
    .flatMap(clause => clause.match(hints) ?? []).length;
}

/** The customer was unhappy, so what they speak of most, other than to praise it, is likely why. */
function mostHintedAt(text: string): Reason[] {
  const counts = SUREST_HINTS.map(reason => countHints(text, CUES[reason]));
  const leader = SUREST_HINTS[counts.indexOf(Math.max(1, ...counts))];
  return leader ? [leader] : [];
}

/**
 * What a comment in English complains of; nothing for any other language. `names` are those of
 * the shop's products and options, whose words are no complaint.
 */
export function suggestReasons(
  comment: string,
  names: readonly string[] = [],
): Reason[] {
  const text = withoutNames(
    ` . ${wordsOf(comment).slice(0, MOST_WORDS).join(' ')} . `,
    names,
  );
  if (!isEnglish(text.trim().split(' '))) return [];
  const plain = REASONS.filter(
    reason =>
      complains(text, CUES[reason]) ||
      (reason === 'wrong_order' && gotSomethingElse(text)),
  );
  return plain.length > 0 ? plain : mostHintedAt(text);
}
