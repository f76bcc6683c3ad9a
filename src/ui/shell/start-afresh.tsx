import { useState, type ReactNode } from 'react';
import { Button } from '../parts/button';
import { Question } from '../parts/question';
import { Type } from '../parts/type';
import { strings } from '../strings';

const words = strings.storage;

export function StartAfreshButton({ onConfirm }: { onConfirm(): void }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label={words.startAfresh} onPress={() => setAsking(true)} />
      {isAsking && (
        <Question
          heading={words.confirmAfresh}
          onDismiss={() => setAsking(false)}
          answers={<Button kind="danger" label={words.startAfresh} onPress={onConfirm} />}
        >
          <Type tone="muted">{words.afreshKeeps}</Type>
        </Question>
      )}
    </>
  );
}
