import type { ReactNode } from 'react';
import { isDamage } from '../../engine/storage/open-error';
import { Banner } from '../parts/banner';
import { strings } from '../strings';
import { useEngineState } from './context';
import { StartAfreshButton } from './start-afresh';

export function FailureBanner(): ReactNode {
  const save = useEngineState((state) => state.saveFailure);
  const reminders = useEngineState((state) => state.reminderFailure);
  if (save === null)
    return reminders !== null && <Banner text={strings.reminders.failed(reminders)} />;
  // Old history is not read at start, so damage to it first shows when a tick is saved.
  if (isDamage(save))
    return (
      <Banner text={strings.storage.saveDamaged}>
        <StartAfreshButton />
      </Banner>
    );
  return <Banner text={strings.storage.saveFailed(save)} />;
}
