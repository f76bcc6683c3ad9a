import { useState, type ReactNode } from 'react';
import { causeOf } from '../../core/errors';
import { isDamage } from '../../engine/storage/open-error';
import { Banner } from '../parts/banner';
import { Button } from '../parts/button';
import { strings } from '../strings';
import { useDevice, useEngine, useEngineState } from './context';

const words = strings.storage;

function RescueBanner(): ReactNode {
  const engine = useEngine();
  const [isMoving, setMoving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  if (isMoving) return <Banner text={words.rescuing} />;

  const rescue = (): void => {
    setMoving(true);
    void engine
      .rescue()
      .catch((error: unknown) => setFailure(causeOf(error)))
      .finally(() => setMoving(false));
  };
  return (
    <Banner text={failure === null ? words.saveDamaged : words.rescueFailed(failure)}>
      <Button label={words.rescue} onPress={rescue} />
    </Banner>
  );
}

/** The gravest of the engine's failures. */
export function FailureBanner(): ReactNode {
  const { widgetPage } = useDevice();
  const save = useEngineState((state) => state.saveFailure);
  const reminders = useEngineState((state) => state.reminderFailure);
  const widget = useEngineState((state) => state.widgetFailure);
  // Old history is not read at start, so damage to it first shows when a tick is saved.
  if (save !== null && isDamage(save)) return <RescueBanner />;
  if (save !== null) return <Banner text={words.saveFailed(save)} />;
  if (reminders !== null) return <Banner text={strings.reminders.failed(reminders)} />;
  if (widget === null) return null;
  return <Banner text={widgetPage ? words.widgetFull : words.widgetFailed(widget)} />;
}
