import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '../../core/calendar';

/** Calls as each minute begins, and when the app comes back into view. */
export function useEachMinute(onMinute: () => void): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (): void => {
      clearTimeout(timer);
      timer = setTimeout(strike, MINUTE - (Date.now() % MINUTE));
    };
    const strike = (): void => {
      onMinute();
      wait();
    };
    wait();
    const watching = AppState.addEventListener('change', strike);
    return () => {
      clearTimeout(timer);
      watching.remove();
    };
  }, [onMinute]);
}
