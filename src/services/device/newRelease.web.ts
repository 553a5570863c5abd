import { createStore } from 'zustand';

/** Whether a newer release than this page has been installed by the service worker. */
export const newRelease = createStore(() => ({ ready: false }));

const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
let installed = Boolean(workers?.controller);
workers?.addEventListener('controllerchange', () => {
  newRelease.setState({ ready: installed });
  installed = true;
});
