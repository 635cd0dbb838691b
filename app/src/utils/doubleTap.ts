import type {GestureResponderEvent} from 'react-native';
import {create} from 'zustand';

/** A second tap within this time belongs to the first. */
const DOUBLE_TAP = 500;

export interface Tap {
  x: number;
  y: number;
  isRecent: boolean;
}

export const useSpentTap = create<{tap?: Tap}>(() => ({}));

/** A press by key or screen reader has no place, and gives no tap. */
export function tapOf(event?: GestureResponderEvent): Tap | undefined {
  const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
  if (!x || !y) return undefined;
  const tap = {x, y, isRecent: true};
  setTimeout(() => {
    tap.isRecent = false;
    if (useSpentTap.getState().tap === tap) useSpentTap.setState({}, true);
  }, DOUBLE_TAP);
  return tap;
}

/** Keeps the second half of a double tap from whatever lies under the finger by then. */
export function ignoreSecond(tap: Tap | undefined): void {
  if (tap?.isRecent) useSpentTap.setState({tap});
}
