import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId';

/** A refused wake lock is ignored: the screen then sleeps as usual. */
export function acquireWakeLock(): () => void {
  const tag = uniqueId('wake-lock-');
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  };
}
