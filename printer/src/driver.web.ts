/** A computer prints through the browser's dialog, so it has no driver. */
export const printerDriver = null;
