import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Column, Fill, Icon, Row, Text} from '../../../components';
import {radius, space, themedStyles} from '../../../utils/theme';
import {Photo} from '../../photos';
import type {Comparison} from '../wording';

interface Props {
  rows: Comparison[];
  mineLabel: string;
}

/** Two versions of a record side by side, with the fields that differ marked. */
export function Versions({rows, mineLabel}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row aria-hidden style={styles.field}>
        {[mineLabel, 'On the server'].map(heading => (
          <Fill key={heading}>
            <Text variant="label" bold>
              {heading}
            </Text>
          </Fill>
        ))}
      </Row>
      {rows.map(({label, mine, theirs, differs}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={
            differs
              ? `${label} differs. ${mineLabel}: ${mine.text}. On the server: ${theirs.text}`
              : `${label}: ${mine.text}`
          }
          style={[styles.field, differs && styles.differs]}>
          <Row gap="xs">
            {differs && <Icon name="compare-arrows" tone="warning" size={16} />}
            <Text
              variant="caption"
              bold={differs}
              tone={differs ? 'warning' : 'muted'}>
              {differs ? `${label} differs` : label}
            </Text>
          </Row>
          <Row style={styles.values}>
            {[mine, theirs].map(({text, photoUrl}, side) => (
              <Fill key={side}>
                {photoUrl ? (
                  <Photo photoUrl={photoUrl} width="100%" height={96} />
                ) : (
                  <Text bold={differs}>{text}</Text>
                )}
              </Fill>
            ))}
          </Row>
        </View>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  field: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  differs: {backgroundColor: colors.warningSoft},
  values: {alignItems: 'flex-start'},
}));
