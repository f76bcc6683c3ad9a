import { useMemo, type ReactNode } from 'react';
import { shownRows } from '../../core/order';
import { Button } from '../parts/button';
import { Message } from '../parts/message';
import { useEngine, useEngineState } from '../shell/context';
import { strings } from '../strings';
import { TaskList } from './task-list';

const words = strings.list;

export function ListBody({ added }: { added: { id: string } | null }): ReactNode {
  const { dispatch } = useEngine();
  const all = useEngineState((state) => state.rows);
  const hideCompleted = useEngineState((state) => state.settings.hideCompleted);
  const rows = useMemo(() => shownRows(all, hideCompleted), [all, hideCompleted]);

  if (all.length === 0) return <Message icon="pencil" text={words.empty} />;
  if (rows.length === 0) {
    const show = (): void =>
      void dispatch({ type: 'editSettings', edit: { hideCompleted: false } });
    return (
      <Message icon="check" heading={words.allDone}>
        <Button kind="soft" label={words.showCompleted} onPress={show} />
      </Message>
    );
  }
  return <TaskList rows={rows} added={added} />;
}
