import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { asOf } from '../../core/repeats';
import { strings } from '../../core/strings';
import { useEngine } from '../shell/context';
import { NotFoundScreen } from '../shell/not-found-screen';
import { TaskForm } from './task-form';

function Editor({ id }: { id: string }): ReactNode {
  const { household, state } = useEngine();
  // The task as it stood on opening. What is saved is the difference from this.
  const [opened] = useState(() => {
    const task = household.tasks.get(id);
    return task && asOf(task, state.now.day);
  });
  return opened ? <TaskForm opened={opened} /> : <NotFoundScreen heading={strings.editor.gone} />;
}

export function EditorScreen(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <Editor key={id} id={id} />;
}
