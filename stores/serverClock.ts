import { create } from 'zustand';

/** How many milliseconds the server's clock is ahead of the phone's. */
export const useServerClock = create(() => ({ aheadBy: 0 }));

export function setServerTime(now: number): void {
  useServerClock.setState({ aheadBy: now - Date.now() });
}
