import type { ReactNode } from 'react';
import type { ChoreList } from '../../core/model';
import { Button } from '../parts/button';
import { Field } from '../parts/field';
import { Question } from '../parts/question';
import { Type } from '../parts/type';
import { useEngine } from '../shell/context';
import { useListCounts } from '../shell/household';
import { useAct } from '../shell/notices';
import { strings } from '../strings';
import { useListTitle } from './use-list-title';

const words = strings.lists;

interface ListQuestionProps {
  list: ChoreList;
  onClose(): void;
}

export function RenameQuestion({ list, onClose }: ListQuestionProps): ReactNode {
  const { dispatch } = useEngine();
  const { field, refuse } = useListTitle(list.title);
  const rename = (): void => {
    const { refusal } = dispatch({ type: 'renameList', listId: list.id, title: field.value });
    if (refusal) refuse(refusal);
    else onClose();
  };
  return (
    <Question
      heading={words.renameHeading}
      onDismiss={onClose}
      answers={<Button kind="primary" label={strings.actions.save} onPress={rename} />}
    >
      <Field autoFocus label={words.name} {...field} onSubmit={rename} />
    </Question>
  );
}

export function DeleteQuestion({ list, onClose }: ListQuestionProps): ReactNode {
  const { total } = useListCounts(list.id);
  const act = useAct();
  const remove = (): void => {
    onClose();
    act({ type: 'deleteList', listId: list.id });
  };
  return (
    <Question
      heading={words.confirm(list.title)}
      onDismiss={onClose}
      answers={<Button kind="danger" label={strings.actions.delete} onPress={remove} />}
    >
      <Type tone="muted">{total > 0 ? words.willLose(total) : words.nothingToLose}</Type>
    </Question>
  );
}
