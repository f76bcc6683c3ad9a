import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTask } from '../shell/household';
import { NotFoundScreen } from '../shell/not-found-screen';
import { strings } from '../strings';
import { TaskForm } from './task-form';

function Editor({ id }: { id: string }): ReactNode {
  const stored = useTask(id);
  // Kept, so that the form stays up while it slides away after Delete.
  const [opened] = useState(stored);
  const task = stored ?? opened;
  return task ? <TaskForm stored={task} /> : <NotFoundScreen heading={strings.editor.gone} />;
}

export function EditorScreen(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <Editor key={id} id={id} />;
}
