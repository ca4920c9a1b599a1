import type {Drawing} from '../../../services/sheets';

/** A phone has none: it prints through the printer's driver. */
export const openPrintDialog: ((drawing: Drawing) => void) | null = null;
