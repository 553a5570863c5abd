import { create } from 'zustand';

const DOUBLE_TAP_MS = 500;

const useTaps = create(() => ({ underWay: 0 }));

/** The next step's button appears where the last one was, so an action stays busy for as long as a double tap takes. */
export function outlastDoubleTap(action: Promise<unknown>): Promise<unknown> {
  const count = (by: number): void => useTaps.setState(({ underWay }) => ({ underWay: underWay + by }));
  count(1);
  return Promise.all([action, new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]).finally(() =>
    count(-1),
  );
}

/** For a button that may have moved under the finger, in the place of another's. */
export const useJustTapped = (): boolean => useTaps(({ underWay }) => underWay > 0);
