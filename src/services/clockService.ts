import { MINUTE_MS, type Timestamp } from '../lib/time/units';

export interface ClockService {
  getNow(): Timestamp;
  /** Calls `listener` at least once a minute. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export const systemClockService: ClockService = {
  getNow: () => Date.now(),
  subscribe(listener) {
    const timer = setInterval(listener, MINUTE_MS);
    return () => clearInterval(timer);
  },
};
