import {importResult} from '@steelyard/ledger';
import {columns, readCases} from '../reads/support';
import {importFile, preview, sheetsOf, upload, xlsx} from './support';

const stallCase = readCases();

const faultsOf = ({rows}) =>
  rows.flatMap(({row, faults}) =>
    faults.map(({column, reason}) => `${row} ${column} ${reason}`),
  );
const named = (s, name) =>
  s.list(`/contacts?q=${encodeURIComponent(name)}&limit=500`);

stallCase(
  '300 customers move in with their debts, and the same file again adds nothing',
  async s => {
    const rows = Array.from({length: 300}, (_, index) => [
      `买家${index}`,
      13800138000 + index,
      100.5,
    ]);
    const file = await xlsx({Sheet1: [['姓名', '电话', '欠款'], ...rows]});
    const before = await preview(s, file);
    expect(importResult.parse(before)).toMatchObject({
      counts: {new: 300, bad: 0},
      openingCents: 3015000,
    });
    expect(await named(s, '买家')).toEqual([]);

    const [first] = await Promise.all([
      importFile(s, file),
      importFile(s, file),
    ]);
    expect(first.counts.bad).toBe(0);
    const contacts = await named(s, '买家');
    expect(contacts.map(contact => contact.balanceCents)).toEqual(
      rows.map(() => 10050),
    );
    expect(contacts[0]).toMatchObject({
      name: '买家0',
      kind: 'customer',
      phone: '13800138000',
    });

    await s.change(`/contacts/${contacts[0].id}`, {
      name: 'Renamed',
      phone: null,
    });
    const [opening] = await s.list(`/openings?subjectId=${contacts[1].id}`);
    s.write(`/openings/${opening.id}/void`, {reason: 'Paid long ago'});
    expect(await importFile(s, file)).toMatchObject({
      counts: {exists: 300},
      openingCents: 0,
    });
  },
);

stallCase('products move in with their price and stock', async s => {
  const file =
    '品名,单位,售价,库存,进价,期初金额\n白菜,斤,2元/斤,100斤,1.2,\n苹果,箱,¥80,3,,100\n葱,KG,,,,\ncabbage,jin,9,5,1,';
  expect(
    columns(
      (await importFile(s, file, 'products')).rows,
      'status',
      'unit',
      'priceCents',
      'qty',
      'openingCents',
    ),
  ).toEqual([
    ['new', 'jin', 200, '100', 12000],
    ['new', 'box', 8000, '3', 10000],
    ['new', 'kg', null, null, null],
    ['opening', 'jin', 900, '5', 500],
  ]);
  expect(await s.list('/products')).toHaveLength(4);
  expect(columns(await s.list('/stock'), 'qty', 'valueCents').sort()).toEqual([
    ['100', 12000],
    ['3', 10000],
    ['5', 500],
  ]);
  expect((await importFile(s, file, 'products')).counts.exists).toBe(4);
});

stallCase(
  'each bad row is named with its cause, and mending it adds only that row',
  async s => {
    const file = [
      'Name,Kind,Phone,Balance',
      'Good,,,5.50',
      '',
      ',,139,5',
      'Odd,friend,,',
      'Rounded,,1.38E+10,',
      'Words,,,about 80',
      'Tiny,,,0.005',
      'Huge,,,2000000000',
      'good,,,7',
      'Split,,,1,234.50',
      `${'长'.repeat(81)},,,`,
    ].join('\n');
    const result = await importFile(s, file);
    expect(faultsOf(result)).toEqual([
      '4 name required',
      '5 kind unknown_kind',
      '6 phone phone_rounded',
      '7 balance not_a_number',
      '8 balance too_many_decimals',
      '9 balance too_big',
      '10 name repeated',
      '11 name extra_cells',
      '12 name too_long',
    ]);
    expect(result).toMatchObject({counts: {new: 1, bad: 9}, openingCents: 550});
    expect(await importFile(s, file.replace('about 80', '80'))).toMatchObject({
      counts: {new: 1, exists: 1},
      openingCents: 8000,
    });

    const products =
      'Name,Unit,Stock,Cost,Value\nA,sack,,,\nB,kg,-1,,\nC,kg,10,2,50\nD,kg,,,50';
    expect(faultsOf(await preview(s, products, 'products'))).toEqual([
      '2 unit unknown_unit',
      '3 qty not_positive',
      '4 value value_mismatch',
      '5 qty required',
    ]);
    const broken = await xlsx({
      Sheet1: [
        ['Name', 'Balance'],
        ['Formula', {error: '#REF!'}],
      ],
    });
    expect(faultsOf(await preview(s, broken))).toEqual([
      '2 balance not_a_number',
    ]);
    expect(faultsOf(await preview(s, 'Name;Balance\nDotted;1.200'))).toEqual([
      '2 balance ambiguous_number',
    ]);
  },
);

stallCase(
  'namesakes are told apart by phone, and a debt is never put on a guess',
  async s => {
    const header = 'Name,Phone,Balance\n';
    await importFile(
      s,
      `${header}老王,13800138000,10\n老王,13900139000,20\n老王,,30\nB,,40`,
    );
    expect(
      (await named(s, '老王')).map(contact => contact.balanceCents).sort(),
    ).toEqual([1000, 2000, 3000]);
    await s.shows({b: 4000});

    const again = await importFile(
      s,
      `${header}老王,+86 138-0013-8000,10\n老王,13900139000,25\nB,137,40`,
    );
    expect(again.counts).toEqual({new: 0, opening: 0, exists: 1, bad: 2});
    expect(faultsOf(again)).toEqual([
      '3 balance has_opening',
      '4 name name_in_use',
    ]);
  },
);

stallCase(
  'a contact’s kind comes from its row, else the header, else the request',
  async s => {
    const kinds = async (...asked) =>
      (await importFile(s, ...asked)).rows.map(row => row.kind);
    expect(
      await kinds('Name,类型\nP,货主\nQ,', 'contacts&kind=supplier'),
    ).toEqual(['consignor', 'supplier']);
    expect(await kinds('货主名称,期初余额\nR农场,500')).toEqual(['consignor']);
    expect(await s.list('/truckloads')).toMatchObject([{dueCents: 50000}]);
  },
);

stallCase(
  'a template that is filled in imports whole, in either language',
  async s => {
    const filled = {
      contacts: ['P', '0536-123', 5, 'supplier', 'Hi'],
      products: ['P', '斤', 2, 10, 0.5],
    };
    for (const language of ['en', 'zh']) {
      for (const [list, row] of Object.entries(filled)) {
        const [rows] = Object.values(
          await sheetsOf(
            await s.get(`/import/template?list=${list}&language=${language}`),
          ),
        );
        expect(
          await preview(s, await xlsx({Sheet1: [...rows, row]}), list),
        ).toMatchObject({
          counts: {new: 1, bad: 0},
          openingCents: 500,
          ignoredColumns: [],
        });
      }
    }
  },
);

stallCase('only an Owner imports', async s => {
  for (const path of ['/import', '/import/preview']) {
    expect(
      (await upload(s, `${path}?list=contacts`, 'Name\nP', 'allRounder'))
        .status,
    ).toBe(403);
  }
});
