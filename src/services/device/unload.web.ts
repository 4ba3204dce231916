/** The browser's Back, Reload and Close all leave the app, and navigation hears of none of them. */
export function askBeforeUnload(): () => void {
  const hold = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', hold);
  return () => window.removeEventListener('beforeunload', hold);
}
