import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../parts/button';
import { Message } from '../parts/message';
import { Screen } from '../parts/page';
import { strings } from '../strings';

export function NotFoundScreen({ heading = strings.lost.noPage }: { heading?: string }): ReactNode {
  return (
    <Screen>
      <Message icon="alert" heading={heading}>
        <Button kind="primary" label={strings.lost.home} onPress={() => router.dismissTo('/')} />
      </Message>
    </Screen>
  );
}
