import type { ReactNode } from 'react';
import { Choices } from '../parts/choices';
import { Section } from '../parts/section';
import { useEngineState } from '../shell/context';
import { strings } from '../strings';
import type { DraftProps } from './draft';

export function ListSection({ result, change }: DraftProps): ReactNode {
  const lists = useEngineState((state) => state.lists);
  if (lists.length < 2) return null;
  return (
    <Section heading={strings.editor.list}>
      <Choices
        label={strings.editor.list}
        choices={lists.map(({ id, title }) => ({ value: id, label: title }))}
        chosen={result.listId}
        onChoose={(listId) => change({ listId })}
      />
    </Section>
  );
}
