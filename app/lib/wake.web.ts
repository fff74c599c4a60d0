/** Calls back when the connection may have changed unseen: the tab is shown, or the network comes or goes. */
export function onWake(listener: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  document.addEventListener('visibilitychange', () => !document.hidden && listener(), { signal });
  window.addEventListener('online', listener, { signal });
  window.addEventListener('offline', listener, { signal });
  return () => listening.abort();
}
