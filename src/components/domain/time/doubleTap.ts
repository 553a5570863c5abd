const DOUBLE_TAP_MS = 500;

/** The next step's button appears where the last one was, so an action stays busy for as long as a double tap takes. */
export const outlastDoubleTap = (action: Promise<unknown>): Promise<unknown> =>
  Promise.all([action, new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
