import { router, SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { causeOf } from '../../core/errors';
import { Button } from '../parts/button';
import { Message } from '../parts/message';
import { strings } from '../strings';
import { Frame } from './frame';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashed, crashedAdvice, home } = strings.lost;
  useEffect(() => SplashScreen.hide(), []);
  const goHome = (): void => {
    router.replace('/');
    void retry();
  };
  return (
    <Frame>
      <Message icon="alert" heading={crashed} text={crashedAdvice} cause={causeOf(error)}>
        <Button kind="primary" label={home} onPress={goHome} />
      </Message>
    </Frame>
  );
}
