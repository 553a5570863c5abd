import { createStore } from 'zustand';

export interface ToastMessage {
  type: 'success' | 'error';
  text: string;
}

/** The host loads after the first screen, so a message waits here for it. */
export const latestToast = createStore<{ message?: ToastMessage }>(() => ({}));

export const toast = {
  done: (text: string): void => latestToast.setState({ message: { type: 'success', text } }),
  failed: (text: string): void => latestToast.setState({ message: { type: 'error', text } }),
};
