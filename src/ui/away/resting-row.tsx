import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { TickCircle } from '../parts/tick-circle';
import { Touch } from '../parts/touch';
import { Type } from '../parts/type';
import { themed } from '../theme/theme';

const useStyles = themed((palette) => ({
  row: { minHeight: 54, paddingLeft: 14, flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: 8,
    paddingRight: 14,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  title: { textAlign: 'left' },
}));

interface RestingRowProps {
  id: string;
  title: string;
  details: string;
  rests: boolean;
  onChange(id: string, rests: boolean): void;
}

export const RestingRow = memo(function RestingRow(props: RestingRowProps): ReactNode {
  const { id, title, details, rests, onChange } = props;
  const styles = useStyles();
  return (
    <Touch
      role="checkbox"
      aria-checked={rests}
      onPress={() => onChange(id, !rests)}
      style={styles.row}
    >
      <TickCircle isTicked={rests} />
      <View style={styles.words}>
        <Type style={styles.title}>{title}</Type>
        <Type variant="caption" tone="muted">
          {details}
        </Type>
      </View>
    </Touch>
  );
});
