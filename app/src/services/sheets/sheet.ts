/** What a sheet says, already translated and formatted. It knows no paper and no markup. */
export interface Sheet {
  /** The stall's name. */
  issuer: string;
  title: string;
  subtitle?: string;
  /** Words that must not be missed, such as "Void", set white on black. */
  marks?: readonly string[];
  /** As an image or from a computer it takes a page's width, not a roll's. */
  wide?: boolean;
  blocks: readonly SheetBlock[];
}

export type SheetBlock =
  | {kind: 'rows'; title?: string; rows: readonly SheetRow[]}
  | SheetTable
  | {kind: 'total'; label: string; value: string}
  | {kind: 'text'; text: string}
  | {kind: 'sign'; labels: readonly string[]};

export interface SheetRow {
  label: string;
  value: string;
  strong?: boolean;
  indent?: boolean;
}

export interface SheetTable {
  kind: 'table';
  title?: string;
  columns: readonly SheetColumn[];
  rows: readonly SheetTableRow[];
}

export interface SheetColumn {
  label: string;
  /** Text wraps. Dates keep to the left and figures to the right, whole. */
  type: 'text' | 'date' | 'figure';
}

export interface SheetTableRow {
  cells: readonly string[];
  /** Lines of detail under the row. */
  notes?: readonly string[];
  strong?: boolean;
}

export const paperWidths = [58, 80] as const;
/** A roll's width in millimetres. */
export type PaperWidth = (typeof paperWidths)[number];
export type Paper = PaperWidth | 'page';

/** Cells on a line. A Latin letter takes one, and a Chinese character two. */
export const lineCells: Record<Paper, number> = {58: 32, 80: 48, page: 72};

export const sheetName = ({title, subtitle}: Sheet): string =>
  subtitle ? `${title} ${subtitle}` : title;

/** Those of a sheet's rows, marks or notes whose condition held. */
export const present = <Item>(
  ...items: (Item | false | null | undefined)[]
): Item[] => items.filter((item): item is Item => Boolean(item));
