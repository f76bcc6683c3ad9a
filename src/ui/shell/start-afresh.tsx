import { createContext, useState, type ReactNode } from 'react';
import { Button } from '../parts/button';
import { Question } from '../parts/question';
import { Type } from '../parts/type';
import { strings } from '../strings';
import { useProvided } from './context';

const words = strings.storage;

export const StartAfreshContext = createContext<(() => void) | null>(null);

export function StartAfreshButton(): ReactNode {
  const startAfresh = useProvided(StartAfreshContext);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label={words.startAfresh} onPress={() => setAsking(true)} />
      {isAsking && (
        <Question
          heading={words.confirmAfresh}
          onDismiss={() => setAsking(false)}
          answers={<Button kind="danger" label={words.startAfresh} onPress={startAfresh} />}
        >
          <Type tone="muted">{words.afreshKeeps}</Type>
        </Question>
      )}
    </>
  );
}
