// Browsers offer service workers only to pages that are served securely, and a private window may refuse one.
navigator.serviceWorker?.register('/app/sw.js', { scope: '/app' }).then((registration) => {
  // An installed app can stay open for weeks, so it looks for a new release whenever it comes to the front.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration?.update().catch(() => {});
  });
}, console.warn);

// From now on this device may hold the only copy of someone's work, which the browser must not evict.
addEventListener('offline', () => navigator.storage?.persist(), { once: true });
