import {startTransition, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SearchField} from '../../../components';

/** A search field that shows each key at once and lets a long list follow. A new `key` clears it. */
export function ListSearch({
  initial = '',
  onSearch,
}: {
  initial?: string;
  onSearch: (search: string) => void;
}): ReactElement {
  const [text, setText] = useState(initial);
  return (
    <SearchField
      label="Search items"
      value={text}
      style={styles.field}
      onChange={next => {
        setText(next);
        startTransition(() => onSearch(next.trim()));
      }}
    />
  );
}

const styles = StyleSheet.create({field: {flexGrow: 1, flexBasis: 150}});
