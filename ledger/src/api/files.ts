import * as z from 'zod';
import {reasons} from '../refusal';
import {languages} from './accounts';
import {contactKind} from './contacts';
import {defineEndpoints, rangeQuery} from './endpoint';
import * as field from './fields';
import {unit} from './products';

/** The bytes hold for the file, and for what an .xlsx unpacks to. */
export const importLimits = {bytes: 5 * 1024 * 1024, rows: 20_000} as const;

/** Why a whole file is `invalid`. The problem carries the key as `fileFault`. */
export const fileFaults = {
  unreadable:
    'This is not an .xlsx or .csv file, or it is damaged or has a password. Save it as .xlsx.',
  unknown_encoding:
    'The encoding of this file’s text is unclear. Choose one, or save the file as .xlsx or "CSV UTF-8".',
  open_quote: 'A quotation mark in this file is never closed.',
  no_header:
    'No row has the headers that are needed, such as Name. Start from the template.',
  repeated_column: 'Two columns mean the same. Remove or rename one.',
  several_sheets:
    'Several sheets hold such a list. Import each from a file of its own.',
} as const;
export type FileFault = keyof typeof fileFaults;

/** Why a row is bad, where no `Reason` of a form's field says it. */
export const rowReasons = {
  unknown_kind: 'Write customer, consignor or supplier.',
  unknown_unit: 'Write jin, kg, box or piece.',
  phone_rounded:
    'The spreadsheet has rounded this phone number. Format the column as text and type it again.',
  name_in_use:
    'The stall already has this name, and nothing tells whether it is the same. Give both a phone number, or change the name.',
  value_mismatch: 'The stock value is not the quantity times the unit cost.',
  extra_cells:
    'This row has more cells than the header. Put quotes around a value that holds the separator.',
} as const;
export const importReasons = {...reasons, ...rowReasons};
export type ImportReason = keyof typeof importReasons;

export const importColumns = [
  'name',
  'kind',
  'phone',
  'note',
  'balance',
  'unit',
  'price',
  'qty',
  'unitCost',
  'value',
] as const;
export type ImportColumn = (typeof importColumns)[number];

/** A row as it was understood. What it lacks, or what could not be read, is null. */
export const importRow = z.object({
  /** As the spreadsheet numbers it. */
  row: z.int(),
  /**
   * `new` adds the contact or product, `opening` only the opening balance of one
   * that the stall has, and `exists` and `bad` nothing.
   */
  status: z.enum(['new', 'opening', 'exists', 'bad']),
  name: z.string().nullable(),
  kind: contactKind.nullable(),
  phone: z.string().nullable(),
  note: z.string().nullable(),
  unit: unit.nullable(),
  priceCents: z.int().nullable(),
  qty: z.string().nullable(),
  /** A contact's balance, or what the stock is worth. */
  openingCents: z.int().nullable(),
  faults: z.array(
    z.object({
      column: z.enum(importColumns),
      value: z.string(),
      reason: z.enum(Object.keys(importReasons) as ImportReason[]),
      message: z.string(),
    }),
  ),
});
export type ImportRow = z.infer<typeof importRow>;

export const importResult = z.object({
  counts: z.record(importRow.shape.status, z.int()),
  /** The sum of the opening balances that it adds. */
  openingCents: z.int(),
  /** Headers that mean nothing to the import, whose columns it leaves out. */
  ignoredColumns: z.array(z.string()),
  rows: z.array(importRow),
});
export type ImportResult = z.infer<typeof importResult>;

const inLanguage = z.object({language: z.enum(languages).default('en')});
export type FileLanguage = z.output<typeof inLanguage>['language'];

const importList = z.enum(['contacts', 'products']);
export type ImportList = z.infer<typeof importList>;

/** What a spreadsheet saves a .csv in, other than Unicode. GB18030 takes in GBK, and Windows-1252 Latin-1. */
export const csvEncodings = ['gb18030', 'big5', 'windows-1252'] as const;
export type CsvEncoding = (typeof csvEncodings)[number];

const importCall = {
  method: 'POST',
  access: 'books.manage',
  query: z.object({
    list: importList,
    /** Of the contacts whose row and header give none. */
    kind: contactKind.default('customer'),
    /** For a .csv that is refused with `unknown_encoding`. */
    encoding: z.enum(csvEncodings).optional(),
  }),
  upload: {mostBytes: importLimits.bytes},
  reply: importResult,
} as const;

const spreadsheet = {
  method: 'GET',
  query: inLanguage.extend(rangeQuery.shape),
  download: {
    mediaType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
} as const;

const path = '/stalls/:stallId';

export const fileEndpoints = defineEndpoints({
  exportJournal: {
    method: 'GET',
    path: `${path}/export/journal`,
    summary: 'Export the whole ledger as a journal that hledger reads',
    access: 'books.manage',
    download: {mediaType: 'text/plain'},
  },
  exportBooks: {
    ...spreadsheet,
    path: `${path}/export/books`,
    summary: 'Export the contacts, records and stock of a range as .xlsx',
    access: 'books.manage',
  },
  exportContactStatement: {
    ...spreadsheet,
    path: `${path}/export/contacts/:id/statement`,
    summary: 'Save a contact’s statement as .xlsx',
    access: 'customers.statements',
    query: spreadsheet.query.extend({truckloadId: field.id.optional()}),
  },
  exportAccountStatement: {
    ...spreadsheet,
    path: `${path}/export/fund-accounts/:id/statement`,
    summary: 'Save a fund account’s statement as .xlsx',
    access: 'accounts.balances',
  },
  exportAccountOfSales: {
    ...spreadsheet,
    path: `${path}/export/truckloads/:id/account-of-sales`,
    summary: 'Save a truckload’s account of sales as .xlsx',
    access: 'cash.keep',
    query: inLanguage,
  },
  readImportTemplate: {
    ...spreadsheet,
    path: `${path}/import/template`,
    summary: 'Get an empty .xlsx with the headers that the import reads',
    access: 'books.manage',
    query: inLanguage.extend({list: importList}),
  },
  previewImport: {
    ...importCall,
    path: `${path}/import/preview`,
    summary: 'Show what an .xlsx or .csv file would add, and post nothing',
  },
  importFile: {
    ...importCall,
    path: `${path}/import`,
    summary: 'Add the good rows of an .xlsx or .csv file that the stall lacks',
  },
});
