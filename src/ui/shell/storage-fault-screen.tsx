import { useState, type ReactNode } from 'react';
import { strings } from '../../core/strings';
import type { OpenError } from '../../engine/storage/open-error';
import { Button } from '../parts/button';
import { Message } from '../parts/message';
import { Question } from '../parts/question';
import { Type } from '../parts/type';

const words = strings.storage;

interface StorageFaultProps {
  error: OpenError;
  onRetry(): void;
  onStartAfresh(): void;
}

export function StorageFaultScreen(props: StorageFaultProps): ReactNode {
  const { error, onRetry, onStartAfresh } = props;
  const [isAsking, setAsking] = useState(false);
  const stopAsking = (): void => setAsking(false);
  const startAfresh = (): void => {
    stopAsking();
    onStartAfresh();
  };
  return (
    <Message
      icon="alert"
      heading={words.headings[error.fault]}
      lines={[words.advice[error.fault], error.message]}
    >
      <Button kind="primary" label={strings.actions.retry} onPress={onRetry} />
      {error.fault === 'damaged' && (
        <Button label={words.startAfresh} onPress={() => setAsking(true)} />
      )}
      {isAsking && (
        <Question
          heading={words.confirmAfresh}
          onDismiss={stopAsking}
          answers={<Button kind="danger" label={words.startAfresh} onPress={startAfresh} />}
        >
          <Type tone="muted">{words.afreshKeeps}</Type>
        </Question>
      )}
    </Message>
  );
}
