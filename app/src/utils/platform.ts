/** Whether typing needs no on-screen keyboard, so that a field may take the focus unasked. */
export const hasKeyboard: boolean = false;

/** The computer version talks only to the server that it came from. */
export const canChooseServer: boolean = true;

export const deviceLocale = Intl.DateTimeFormat().resolvedOptions().locale;

/** Has the system ask before the app is closed while `unsaved()`. A phone can't. */
export function askBeforeClosing(_unsaved: () => boolean): void {}
