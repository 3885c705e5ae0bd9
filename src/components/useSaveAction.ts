import { useCallback, useRef } from 'react';

import { playErrorHaptic, playSuccessHaptic } from './haptics';
import { showToast } from './toast';

export const SAVE_FAILED_MESSAGE = 'Couldn’t save that. Check that your phone has free storage.';

/** Returns a runner for writes. It ignores a second tap while one runs, and reports a failure. */
export function useSaveAction(): (save: () => Promise<void>) => Promise<void> {
  const isRunning = useRef(false);
  return useCallback(async (save) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await save();
      playSuccessHaptic();
    } catch {
      playErrorHaptic();
      showToast(SAVE_FAILED_MESSAGE);
    } finally {
      isRunning.current = false;
    }
  }, []);
}
