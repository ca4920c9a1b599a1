import {
  contactRequest,
  faultOf,
  field,
  importReasons,
  lineCents,
  toMilli,
  toQty,
  type ContactKind,
  type ImportColumn,
  type ImportReason,
  type ImportRow,
} from '@steelyard/ledger';
import type * as z from 'zod';
import {isBlank, readFigure, readPhone, type DecimalMark} from './numbers';
import type {TableRow} from './table';
import {kindNamed, unitNamed} from './vocabulary';

const mostCharsShown = 80;

export function markBad(
  row: ImportRow,
  column: ImportColumn,
  reason: ImportReason,
  value = '',
): null {
  row.status = 'bad';
  row.faults.push({
    column,
    value: value.slice(0, mostCharsShown),
    reason,
    message: importReasons[reason],
  });
  return null;
}

/** Reads a row's cells by the rules of the API's own fields, and notes each fault on `row`. */
class RowReader {
  readonly row: ImportRow;
  readonly cells: TableRow['cells'];
  private readonly mark: DecimalMark;

  constructor({row, cells, overflows}: TableRow, mark: DecimalMark) {
    this.cells = cells;
    this.mark = mark;
    this.row = {
      row,
      status: 'new',
      name: null,
      kind: null,
      phone: null,
      note: null,
      unit: null,
      priceCents: null,
      qty: null,
      openingCents: null,
      faults: [],
    };
    this.row.name = this.checked('name', field.name, cells.name);
    if (overflows) {
      this.fault('name', 'extra_cells');
    }
  }

  fault(column: ImportColumn, reason: ImportReason): null {
    return markBad(this.row, column, reason, this.cells[column]);
  }

  checked<Value>(
    column: ImportColumn,
    schema: z.ZodType<Value>,
    value: unknown,
  ): Value | null {
    if (value === null) {
      return null;
    }
    const result = schema.safeParse(value);
    return result.success
      ? result.data
      : this.fault(column, faultOf(result.error.issues[0]!).reason);
  }

  /** Null for an empty cell. "100斤" and "2.50/斤" are read where the row's unit is 斤. */
  figure(column: ImportColumn, decimals: number): number | null {
    const cell = (this.cells[column] ?? '').replace(
      /(?:\/|(?<=[\d\s]))(\p{L}{1,9})$/u,
      (suffix, word: string) =>
        unitNamed(word) === this.row.unit ? '' : suffix,
    );
    if (isBlank(cell)) {
      return null;
    }
    const read = readFigure(cell, decimals, this.mark);
    return read.reason ? this.fault(column, read.reason) : read.units;
  }

  cents(column: ImportColumn, schema: z.ZodType<number>): number | null {
    return this.checked(column, schema, this.figure(column, 2));
  }
}

export function readContact(
  source: TableRow,
  mark: DecimalMark,
  usualKind: ContactKind,
): ImportRow {
  const reader = new RowReader(source, mark);
  const {row, cells} = reader;
  row.kind = cells.kind
    ? (kindNamed(cells.kind) ?? reader.fault('kind', 'unknown_kind'))
    : usualKind;
  if (cells.phone && !isBlank(cells.phone)) {
    const phone =
      readPhone(cells.phone) ?? reader.fault('phone', 'phone_rounded');
    row.phone = reader.checked('phone', contactRequest.shape.phone, phone);
  }
  row.note = reader.checked('note', field.note, cells.note || null);
  row.openingCents = reader.cents('balance', field.signedCents) || null;
  return row;
}

export function readProduct(source: TableRow, mark: DecimalMark): ImportRow {
  const reader = new RowReader(source, mark);
  const {row, cells} = reader;
  row.unit =
    unitNamed(cells.unit ?? '') ?? reader.fault('unit', 'unknown_unit');
  row.priceCents = reader.cents('price', field.priceCents);
  const qtyMilli = reader.figure('qty', 3);
  row.qty = reader.checked('qty', field.qty, qtyMilli ? toQty(qtyMilli) : null);
  const unitCostCents = reader.cents('unitCost', field.priceCents);
  const valueCents = reader.cents('value', field.cents);
  if (row.qty) {
    const costCents = lineCents(toMilli(row.qty), unitCostCents ?? 0);
    row.openingCents = reader.checked(
      'unitCost',
      field.cents,
      valueCents ?? costCents,
    );
    // A unit cost that was worked out from the value may be up to a cent off.
    const slackCents = lineCents(toMilli(row.qty), 1) + 1;
    if (
      unitCostCents &&
      valueCents !== null &&
      Math.abs(valueCents - costCents) > slackCents
    ) {
      reader.fault('value', 'value_mismatch');
    }
  } else if (valueCents && row.status !== 'bad') {
    reader.fault('qty', 'required');
  }
  return row;
}
