/** A page has no say in the browser's own previews. */
export const hideInAppSwitcher = (_hidden: boolean): Promise<void> => Promise.resolve();
