import {useState, type ReactElement} from 'react';
import {plural} from '../../utils/plural';
import {Button} from '../ui/Button';
import {RowGroup} from '../ui/Card';

const SHOWN_AT_FIRST = 3;

/** A group of rows that starts with the first few. `noun` is what one row is: "item". */
export function FirstRows({
  noun,
  children,
}: {
  noun: string;
  children: ReactElement[];
}): ReactElement {
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  return (
    <RowGroup>
      {children.slice(0, most)}
      {children.length > most && (
        <Button
          variant="plain"
          label={`Show ${plural(children.length - most, `more ${noun}`)}`}
          onPress={() => setMost(Infinity)}
        />
      )}
    </RowGroup>
  );
}
