/** Asks before the app is closed, until the returned function is called. A phone lets no app do so. */
export const askBeforeUnload = (): (() => void) | undefined => undefined;
