import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ListCounts } from '../../core/overview';
import type { ChoreList } from '../../core/model';
import { Touch } from '../parts/touch';
import { Button, IconButton } from '../parts/button';
import { Field } from '../parts/field';
import { goBack, Page } from '../parts/page';
import { Section } from '../parts/section';
import { Type } from '../parts/type';
import { useEngine, useEngineState } from '../shell/context';
import { useOverview } from '../shell/household';
import { strings } from '../strings';
import { themed } from '../theme/theme';
import { DeleteQuestion, RenameQuestion } from './list-questions';
import { useListTitle } from './use-list-title';

const words = strings.lists;
const EMPTY: ListCounts = { open: 0, due: 0, total: 0 };

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1, borderColor: palette.line, paddingTop: 8 },
  words: { flex: 1, minHeight: 44, paddingLeft: 6, justifyContent: 'center' },
}));

function NewList(): ReactNode {
  const { dispatch } = useEngine();
  const { field, refuse } = useListTitle('');
  const create = (): void => {
    const { refusal } = dispatch({ type: 'addList', title: field.value });
    if (refusal) refuse(refusal);
    else field.onChangeText('');
  };
  return (
    <Section>
      <Field label={words.newList} {...field} onSubmit={create}>
        <Button kind="primary" label={words.create} onPress={create} />
      </Field>
    </Section>
  );
}

export function ListsScreen(): ReactNode {
  const styles = useStyles();
  const { dispatch } = useEngine();
  const { lists, settings } = useEngineState((state) => state);
  const counts = useOverview((overview) => overview.counts);
  const [asking, setAsking] = useState<{ to: 'rename' | 'delete'; list: ChoreList } | null>(null);
  const onClose = (): void => setAsking(null);
  const isOnlyList = lists.length === 1;
  const open = (activeListId: string): void => {
    dispatch({ type: 'editSettings', edit: { activeListId } });
    goBack();
  };

  return (
    <Page heading={words.heading}>
      <NewList />
      <Section note={isOnlyList ? strings.refusals.lastList : null}>
        {lists.map((list, index) => {
          const isActive = list.id === settings.activeListId;
          const { open: openCount, total } = counts.get(list.id) ?? EMPTY;
          return (
            <View key={list.id} style={[styles.row, index > 0 && styles.ruled]}>
              <Touch onPress={() => open(list.id)} style={styles.words}>
                <Type variant="strong" tone={isActive ? 'accent' : 'ink'}>
                  {list.title}
                </Type>
                <Type variant="caption" tone="muted">
                  {(isActive ? words.countsOfCurrent : words.counts)(openCount, total)}
                </Type>
              </Touch>
              <IconButton
                icon="pencil"
                tone="muted"
                label={words.rename(list.title)}
                onPress={() => setAsking({ to: 'rename', list })}
              />
              <IconButton
                icon="trash"
                tone="muted"
                label={words.delete(list.title)}
                disabled={isOnlyList}
                onPress={() => setAsking({ to: 'delete', list })}
              />
            </View>
          );
        })}
      </Section>
      {asking?.to === 'rename' && <RenameQuestion list={asking.list} onClose={onClose} />}
      {asking?.to === 'delete' && (
        <DeleteQuestion
          list={asking.list}
          total={counts.get(asking.list.id)?.total ?? 0}
          onClose={onClose}
        />
      )}
    </Page>
  );
}
