import { createStore } from 'zustand';

/** On a phone a new release comes from the app store, which restarts the app itself. */
export const newRelease = createStore(() => ({ ready: false }));
