import {quotablePraise, type BaristaFigures, type Period} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {FormSheet, Spinner, TextField} from '../../../components';
import {useAll, useRead} from '../../../store';
import {shareText} from '../../../utils/shareText';
import {summaryText} from '../wording/summary';
import {usePraise} from './Praise';

interface Props {
  barista: BaristaFigures;
  period: Period;
  onClose: () => void;
}

/** Shows the owner the text for a barista, to change before it is shared. */
export function SummarySheet({barista, period, onClose}: Props): ReactElement {
  const {staffId, displayName} = barista;
  const [edited, setEdited] = useState<string>();
  const staff = useAll('listStaff');
  const praise = usePraise(staffId, period);
  const reasons = useRead('getReasonsReport', {...period, staffId});
  const loading = [staff, praise, reasons].some(read => read.isPending);
  const names = staff.data?.map(one => one.displayName) ?? [];
  const quotes = quotablePraise(praise.data ?? [], displayName, names);
  const text =
    edited ?? summaryText(barista, period, quotes, reasons.data?.reasons);
  return (
    <FormSheet
      title="Share a summary"
      saveLabel="Share"
      saveDisabled={loading || !text.trim()}
      dirty={edited !== undefined}
      onSave={() => shareText(text).then(onClose)}
      onClose={onClose}>
      {loading ? (
        <Spinner />
      ) : (
        <TextField
          multiline
          numberOfLines={14}
          label="Summary"
          hint="It leaves out your notes, colleagues’ figures and customers’ names."
          value={text}
          onChange={setEdited}
        />
      )}
    </FormSheet>
  );
}
