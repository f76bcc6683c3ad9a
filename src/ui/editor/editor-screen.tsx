import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useEngine } from '../shell/context';
import { NotFoundScreen } from '../shell/not-found-screen';
import { strings } from '../strings';
import { TaskForm } from './task-form';

function Editor({ id }: { id: string }): ReactNode {
  const { household } = useEngine();
  // Kept, so that the form stays up while it slides away after Delete.
  const [opened] = useState(() => household.tasks.get(id));
  return opened ? <TaskForm opened={opened} /> : <NotFoundScreen heading={strings.editor.gone} />;
}

export function EditorScreen(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <Editor key={id} id={id} />;
}
