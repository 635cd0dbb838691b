import {asMeasured, type Measured, type Unit} from '@coffee/domain';
import {useState} from 'react';
import {useFormat} from './useFormat';

/** "11 cartons + 16 fl oz" breaks before the plus, if it must. */
const keptTogether = (text: string): string =>
  text.replace(/\+.*/, rest => rest.replaceAll(' ', '\u00A0'));

/** A rounded quantity that a tap turns into the exact one, and back. Spread it on a `FigureCard` or a `ListRow`. */
export function useTapForExact(
  qty: number,
  of: Unit | Measured,
  apartFrom?: number,
): {value: string; onPress: () => void} {
  const format = useFormat();
  const [exact, setExact] = useState(false);
  return {
    value: exact
      ? format.storedQuantity(qty, asMeasured(of).unit)
      : keptTogether(format.quantity(qty, of, apartFrom)),
    onPress: () => setExact(!exact),
  };
}
