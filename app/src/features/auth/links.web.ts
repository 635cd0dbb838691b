/** Calls back with a link's address, and takes its secret out of the address bar and the history. */
export function watchLinks(onLink: (url: string) => void): () => void {
  function read(): void {
    if (!location.hash) return;
    onLink(location.href);
    history.replaceState(null, '', location.pathname);
  }
  read();
  window.addEventListener('hashchange', read);
  return () => window.removeEventListener('hashchange', read);
}
