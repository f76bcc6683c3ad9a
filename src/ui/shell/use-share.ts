import { useRef } from 'react';
import { causeOf } from '../../core/errors';
import type { ShareResult, Sharing } from '../../engine/device';
import { strings } from '../strings';
import { useDevice } from './context';
import { useNotify } from './notices';

export type Share = (send: (sharing: Sharing) => Promise<ShareResult>) => Promise<void>;

/** Shares one thing at a time, and says what became of it where no share sheet opened. */
export function useShare(): Share {
  const { sharing } = useDevice();
  const notify = useNotify();
  const isSharing = useRef(false);
  return async (send) => {
    if (isSharing.current) return;
    isSharing.current = true;
    try {
      const result = await send(sharing);
      if (result !== 'shared') notify(strings.share[result]);
    } catch (error) {
      notify(strings.share.failed(causeOf(error)));
    } finally {
      isSharing.current = false;
    }
  };
}
