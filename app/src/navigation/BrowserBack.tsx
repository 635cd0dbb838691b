/** A phone's own back button and swipe need no help. */
export function BrowserBack(): null {
  return null;
}
