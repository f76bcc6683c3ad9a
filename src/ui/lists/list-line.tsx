import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoreList } from '../../core/model';
import { IconButton } from '../parts/button';
import { goBack } from '../parts/page';
import { Touch } from '../parts/touch';
import { Type } from '../parts/type';
import { useEngine, useEngineState } from '../shell/context';
import { useListCounts } from '../shell/household';
import { strings } from '../strings';
import { TARGET, themed } from '../theme/theme';

const words = strings.lists;

const useStyles = themed((palette) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1, borderColor: palette.line, paddingTop: 8 },
  words: { flex: 1, minHeight: TARGET, paddingLeft: 6, justifyContent: 'center' },
}));

interface ListLineProps {
  list: ChoreList;
  isFirst: boolean;
  isOnlyList: boolean;
  onAsk(to: 'rename' | 'delete'): void;
}

export function ListLine({ list, isFirst, isOnlyList, onAsk }: ListLineProps): ReactNode {
  const styles = useStyles();
  const { dispatch } = useEngine();
  const isActive = useEngineState((state) => state.settings.activeListId === list.id);
  const { open, total } = useListCounts(list.id);
  const show = (): void => {
    dispatch({ type: 'editSettings', edit: { activeListId: list.id } });
    goBack();
  };
  return (
    <View style={[styles.line, !isFirst && styles.ruled]}>
      <Touch onPress={show} style={styles.words}>
        <Type variant="strong" tone={isActive ? 'accent' : 'ink'}>
          {list.title}
        </Type>
        <Type variant="caption" tone="muted">
          {(isActive ? words.countsOfCurrent : words.counts)(open, total)}
        </Type>
      </Touch>
      <IconButton
        icon="pencil"
        tone="muted"
        label={words.rename(list.title)}
        onPress={() => onAsk('rename')}
      />
      <IconButton
        icon="trash"
        tone="muted"
        label={words.delete(list.title)}
        disabled={isOnlyList}
        onPress={() => onAsk('delete')}
      />
    </View>
  );
}
