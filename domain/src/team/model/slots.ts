import {dayPartAt} from '../ratings';
import {hourOf, NO_TIME, WEEKEND} from './sample';
import type {Sample} from './sample';

/** A stretch of a weekday or of a weekend day, in a rating's `time`, up to but not including `to`. */
export interface Slot {
  from: number;
  to: number;
}

/** An hour with fewer ratings is joined to the next, within its part of the day. */
const FEWEST_IN_AN_HOUR = 8;
/** The likelihood ratio (G) that shows a handover: four ratings of one barista, then four of another. */
const HANDOVER = 11;

const xLogX = (x: number): number => (x > 0 ? x * Math.log(x) : 0);
const mixOf = (some: number, all: number): number =>
  xLogX(all) - xLogX(some) - xLogX(all - some);

/** The minute at which one barista's share of a slot's ratings changes most, if it clearly does. */
function handoverIn(
  {from, to}: Slot,
  everyone: Int32Array,
  baristas: readonly Int32Array[],
): number | undefined {
  const upTo = (counts: Int32Array, time: number): number =>
    (counts[time] ?? 0) - (counts[from] ?? 0);
  const all = upTo(everyone, to);
  let best: {cut?: number; ratio: number} = {ratio: HANDOVER};
  for (const counts of baristas) {
    const own = upTo(counts, to);
    const whole = mixOf(own, all);
    for (let cut = from + 1; cut < to && 2 * whole > best.ratio; cut++) {
      const allBefore = upTo(everyone, cut);
      if (allBefore === upTo(everyone, cut - 1)) continue;
      const ownBefore = upTo(counts, cut);
      const apart =
        mixOf(ownBefore, allBefore) + mixOf(own - ownBefore, all - allBefore);
      const ratio = 2 * (whole - apart);
      if (ratio > best.ratio) best = {cut, ratio};
    }
  }
  return best.cut;
}

/**
 * The rated hours, each cut again wherever the rota hands over within it. A rush that ends
 * at half past, as one barista leaves, is then not laid at that barista's door.
 */
export function slotsOf(sample: Sample): Slot[] {
  // How many ratings came before each minute.
  const everyone = new Int32Array(NO_TIME + 2);
  const baristas = sample.staffIds.map(() => everyone.slice());
  sample.each(({barista, time}) => {
    const counts = baristas[barista] ?? everyone;
    counts[time + 1] = (counts[time + 1] ?? 0) + 1;
  });
  for (const counts of baristas) {
    for (let time = 0, sum = 0; time < counts.length; time++) {
      counts[time] = sum += counts[time] ?? 0;
      everyone[time] = (everyone[time] ?? 0) + sum;
    }
  }
  const countIn = ({from, to}: Slot): number =>
    (everyone[to] ?? 0) - (everyone[from] ?? 0);
  const partOf = ({from}: Slot): string =>
    `${from < WEEKEND} ${dayPartAt(hourOf(from))}`;
  const hours: Slot[] = [];
  for (let from = 0; from < NO_TIME; from += 60) {
    const hour = {from, to: from + 60};
    if (countIn(hour) === 0) continue;
    const last = hours.at(-1);
    const isThin = last && countIn(last) < FEWEST_IN_AN_HOUR;
    if (isThin && partOf(last) === partOf(hour)) last.to = hour.to;
    else hours.push(hour);
  }
  function split({from, to}: Slot): Slot[] {
    const cut = handoverIn({from, to}, everyone, baristas);
    return cut === undefined
      ? [{from, to}]
      : [...split({from, to: cut}), ...split({from: cut, to})];
  }
  return hours.flatMap(split);
}
