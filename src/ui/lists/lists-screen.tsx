import { useState, type ReactNode } from 'react';
import type { ChoreList } from '../../core/model';
import { Button } from '../parts/button';
import { Field } from '../parts/field';
import { Page } from '../parts/page';
import { Section } from '../parts/section';
import { useEngine, useEngineState } from '../shell/context';
import { strings } from '../strings';
import { ListLine } from './list-line';
import { DeleteQuestion, RenameQuestion } from './list-questions';
import { useListTitle } from './use-list-title';

const words = strings.lists;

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
  const lists = useEngineState((state) => state.lists);
  const [asking, setAsking] = useState<{ to: 'rename' | 'delete'; list: ChoreList } | null>(null);
  const onClose = (): void => setAsking(null);
  const isOnlyList = lists.length === 1;

  return (
    <Page heading={words.heading}>
      <NewList />
      <Section note={isOnlyList ? strings.refusals.lastList : null}>
        {lists.map((list, index) => (
          <ListLine
            key={list.id}
            list={list}
            isFirst={index === 0}
            isOnlyList={isOnlyList}
            onAsk={(to) => setAsking({ to, list })}
          />
        ))}
      </Section>
      {asking?.to === 'rename' && <RenameQuestion list={asking.list} onClose={onClose} />}
      {asking?.to === 'delete' && <DeleteQuestion list={asking.list} onClose={onClose} />}
    </Page>
  );
}
