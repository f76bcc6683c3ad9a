import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Person } from '../../core/model';
import { nameOf } from '../../core/people';
import type { Refusal } from '../../core/refusal';
import { NameField } from '../parts/name-field';
import { Section } from '../parts/section';
import { useEngine } from '../shell/context';
import { strings } from '../strings';

/** Saves as it is typed. While the text is no valid name, the name from before the edit stands. */
function NameSetting({ person }: { person: Person }): ReactNode {
  const engine = useEngine();
  const storedName = (): string => nameOf(person, engine.state.settings);
  const [before, setBefore] = useState(storedName);
  const [text, setText] = useState(before);
  const [problem, setProblem] = useState<Refusal | null>(null);

  const rename = (name: string): Refusal | undefined =>
    engine.dispatch({ type: 'editSettings', edit: { [`name${person}`]: name } }).refusal;
  const onChangeText = (name: string): void => {
    const refusal = rename(name);
    if (refusal) rename(before);
    setText(name);
    setProblem(refusal ?? null);
  };
  return (
    <NameField
      person={person}
      value={text}
      problem={problem}
      onChangeText={onChangeText}
      onBlur={() => setBefore(storedName())}
      onSubmit={Keyboard.dismiss}
    />
  );
}

export function NamesSection(): ReactNode {
  return (
    <Section heading={strings.settings.names}>
      <NameSetting person="A" />
      <NameSetting person="B" />
    </Section>
  );
}
