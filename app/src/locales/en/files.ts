import {fileFaults, rowReasons} from '@steelyard/ledger';

export const files = {
  import: {
    title: {contacts: 'Import contacts', products: 'Import products'},
    lead: 'Bring your list in',
    about: {
      contacts:
        'Choose an .xlsx or .csv file with a Name column. Phone, Opening balance, Kind and Note are read too. Headers may be in English or Chinese.',
      products:
        'Choose an .xlsx or .csv file with Name and Unit columns. Price, Opening quantity and Unit cost are read too. Headers may be in English or Chinese.',
    },
    safe: 'You see each row before anything is added. Importing a file twice adds nothing.',
    kind: 'Kind, where the file gives none',
    encoding: 'Choose the encoding in which the names read right',
    encodings: {gb18030: 'GBK', big5: 'Big5', 'windows-1252': 'Western'},
    template: 'Get the template',
    choose: 'Choose a file',
    chooseAnother: 'Another file',
    confirm_one: 'Import {{count}} row',
    confirm_other: 'Import {{count}} rows',
    done_one: '{{count}} row was imported.',
    done_other: '{{count}} rows were imported.',
    toAdd: 'Rows to add',
    added: 'Rows added',
    nothingNew: 'This file has nothing to add.',
    skipped_one:
      '{{count}} bad row is left out. Mend it and import the file again: nothing is added twice.',
    skipped_other:
      '{{count}} bad rows are left out. Mend them and import the file again: nothing is added twice.',
    ignored: 'These columns are left out: {{columns}}',
    openings: {contacts: 'Opening balances', products: 'Stock value'},
    rows: 'Rows',
    row: 'Row {{row}}',
    statuses: {
      bad: 'Bad',
      new: 'New',
      opening: 'Opening only',
      exists: 'Already here',
    },
    fault: '{{column}} “{{value}}”: {{reason}}',
    blankFault: '{{column}}: {{reason}}',
    at: '{{fault}} See: {{at}}',
    tooLarge:
      'A file may have {{rows}} rows and {{megabytes}} MB, also once unpacked. Split it, or save it as .csv.',
    columns: {
      name: 'Name',
      kind: 'Kind',
      phone: 'Phone',
      note: 'Note',
      balance: 'Opening balance',
      unit: 'Unit',
      price: 'Price',
      qty: 'Opening quantity',
      unitCost: 'Unit cost',
      value: 'Stock value',
    },
    fileFaults,
    rowReasons,
  },
  export: {
    title: 'Export the books',
    books: 'Spreadsheet',
    booksHint:
      'One .xlsx file for the days you choose, with a sheet each for contacts, tickets, purchases, cash entries and stock.',
    saveBooks: 'Export spreadsheet',
    unsent: 'Records that still wait to be sent will not be in the file.',
    journal: 'Journal for an accountant',
    journalHint:
      'Every record since the first day, as a plain-text journal that hledger reads.',
    saveJournal: 'Export journal',
  },
};
