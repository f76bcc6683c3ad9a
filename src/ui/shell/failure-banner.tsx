import { type ReactNode } from 'react';
import { isDamage } from '../../engine/storage/open-error';
import { Banner } from '../parts/banner';
import { strings } from '../strings';
import { useDevice, useEngineState } from './context';
import { StartAfreshButton } from './start-afresh';

const words = strings.storage;

/** The gravest of the engine's failures. */
export function FailureBanner(): ReactNode {
  const { widgetPage } = useDevice();
  const save = useEngineState((state) => state.saveFailure);
  const reminders = useEngineState((state) => state.reminderFailure);
  const widget = useEngineState((state) => state.widgetFailure);
  // Old history is not read at start, so damage to it first shows when a tick is saved.
  if (save !== null && isDamage(save))
    return (
      <Banner text={words.saveDamaged}>
        <StartAfreshButton />
      </Banner>
    );
  if (save !== null) return <Banner text={words.saveFailed(save)} />;
  if (reminders !== null) return <Banner text={strings.reminders.failed(reminders)} />;
  if (widget === null) return null;
  return <Banner text={widgetPage ? words.widgetFull : words.widgetFailed(widget)} />;
}
