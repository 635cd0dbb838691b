import {LIMITS} from '@coffee/domain';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {SearchField} from '../../../components';

const TYPING_PAUSE = 300;

/** The server does the searching, so it is asked only when the typing pauses. */
export function FeedbackSearch({
  onSearch,
}: {
  onSearch: (search: string | undefined) => void;
}): ReactElement {
  const [text, setText] = useState('');
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return (
    <SearchField
      autoFocus
      label="Search comments and notes"
      maxLength={LIMITS.nameLength}
      value={text}
      onChange={next => {
        setText(next);
        clearTimeout(timer.current);
        timer.current = setTimeout(
          onSearch,
          TYPING_PAUSE,
          next.trim() || undefined,
        );
      }}
    />
  );
}
