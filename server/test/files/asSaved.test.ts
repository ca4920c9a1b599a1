import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {columns, readCases} from '../reads/support';
import {preview, upload, xlsx} from './support';

const stallCase = readCases();

const clean =
  'Name,Phone,Balance\n老王,13800138000,1234.50\n李姐,05361234567,-80\n';

const inChinese = header => clean.replace(/.*/, header);

const saved = {
  clean: () => clean,
  'with a byte order mark and CRLF': () =>
    `\ufeff${clean.replaceAll('\n', '\r\n')}`,
  'as Unicode text': () =>
    Buffer.from(`\ufeff${clean.replaceAll(',', '\t')}`, 'utf16le'),
  'in GBK': () => iconv.encode(inChinese('姓名,电话,余额'), 'gbk'),
  'in Big5': () => iconv.encode(inChinese('客戶名稱,聯絡電話,餘額'), 'big5'),
  'with semicolons and decimal commas': () =>
    'sep=;\nNAME;phone no.;Opening_Balance\n老王;13800138000;1.234,50\n李姐;05361234567;-80',
  'with a title, empty rows, formats and totals': () =>
    '客户,,,\n截至1月7日,,,\n,,,\n序号,客户名称,联系电话,欠款（元）\n1, 老王 ,="13800138000","¥1,234.50"\n,,,\n2,李姐,\'05361234567,(￥８０)\n合 计,,,"1,154.50"\n制表人：小张,,,',
  'with a rule and an unlabelled total': () => `${clean}-----\n,,1154.50`,
  'as a workbook': () =>
    xlsx({
      说明: [['年底对账用']],
      欠款: [
        ['欠款表'],
        [],
        [null, '姓名', '手机', '余额'],
        [
          null,
          '老王',
          13800138000,
          {formula: 'A9*3', result: 1234.5000000000002},
        ],
        [],
        [null, '李姐', '05361234567', '-80元'],
        [null, '总计', null, 1154.5],
      ],
    }),
};

stallCase('a list gives the same contacts however it was saved', async s => {
  for (const [how, file] of Object.entries(saved)) {
    const {rows} = await preview(s, await file());
    expect([
      how,
      ...columns(rows, 'status', 'name', 'phone', 'openingCents'),
    ]).toEqual([
      how,
      ['new', '老王', '13800138000', 123450],
      ['new', '李姐', '05361234567', -8000],
    ]);
  }
});

stallCase(
  'a file that could be in several encodings is read only in the one that is chosen',
  async s => {
    for (const [encoding, names] of [
      ['gb18030', ['张伟', '陳記菜檔']],
      ['big5', ['張偉', '陳記菜檔']],
      ['windows-1252', ['Müller', 'Muñoz']],
      ['windows-1252', ['José O’Brien', 'Café €']],
    ]) {
      const file = iconv.encode(['Name', ...names].join('\r\n'), encoding);
      for (const path of ['/import/preview', '/import']) {
        const {body} = await upload(s, `${path}?list=contacts`, file);
        expect(body.fileFault).toBe('unknown_encoding');
      }
      const {rows} = await preview(s, file, `contacts&encoding=${encoding}`);
      expect(rows.map(row => row.name)).toEqual(names);
    }
    const western = Buffer.from('Name\nJosé Ruiz', 'latin1');
    expect(
      (await upload(s, '/import?list=contacts&encoding=big5', western)).body,
    ).toMatchObject({fileFault: 'unknown_encoding'});
  },
);

stallCase(
  'where decimals are written both ways, 20.000 is not taken for twenty',
  async s => {
    const rows = [
      ['Name', 'Balance'],
      ['P', '20.000'],
      ['Q', '12,50'],
    ];
    for (const file of [
      await xlsx({Sheet1: rows}),
      [...rows, ['R', '7.5']].map(row => row.join(';')).join('\n'),
    ]) {
      expect((await preview(s, file)).rows[0]).toMatchObject({
        status: 'bad',
        faults: [{reason: 'ambiguous_number'}],
      });
    }
  },
);

stallCase('a no-break space in a name becomes a plain one', async s => {
  expect((await preview(s, 'Name\nAnn\u00a0Lee')).rows[0].name).toBe('Ann Lee');
});

stallCase(
  'a column that is not understood is named, not guessed at',
  async s => {
    expect(
      await preview(
        s,
        '姓名,地址,欠款(万元),备注,说明\n老王,东街,1.5,食堂,月结',
      ),
    ).toMatchObject({
      rows: [{note: '食堂; 月结'}],
      ignoredColumns: ['地址', '欠款(万元)'],
      openingCents: 0,
    });
  },
);

stallCase('a file that cannot be read is refused with its cause', async s => {
  const list = [['Name'], ['P']];
  const files = [
    ['no_header', ''],
    ['no_header', '老王,13800138000,80'],
    ['repeated_column', 'Name,Balance,欠款\nP,1,2'],
    ['no_header', '老王,客户,80\n李姐,货主,5'],
    ['no_header', 'Customers\nWho,Phone,Balance\nP,139,80'],
    ['unknown_encoding', Buffer.from('\xef\xbb\xbfName\nJos\xe9', 'latin1')],
    ['open_quote', 'Name,Balance\n"P,1\nQ,2'],
    ['several_sheets', await xlsx({客户: list, 供应商: list})],
    ['unreadable', (await xlsx({list})).subarray(0, 900)],
    ['unreadable', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex')],
  ];
  for (const [fileFault, file] of files) {
    expect((await upload(s, '/import?list=contacts', file)).body).toMatchObject(
      {code: 'invalid', fileFault},
    );
  }
});

stallCase(
  'a file past 5 MB or 20,000 rows is refused, packed or not',
  async s => {
    const parts = unzipSync(await xlsx({Sheet1: [['Name'], ['P']]}));
    const sheet = 'xl/worksheets/sheet1.xml';
    const withRows = xml =>
      zipSync({
        ...parts,
        [sheet]: strToU8(
          strFromU8(parts[sheet]).replace('</sheetData>', `${xml}$&`),
        ),
      });
    const names = count =>
      ['Name', ...Array.from({length: count}, (_, index) => `P${index}`)].join(
        '\n',
      );
    const files = [
      Buffer.alloc(5 * 1024 * 1024 + 1, 'a'),
      names(20_001),
      names(70_000),
      withRows(' '.repeat(6_000_000)),
      withRows('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    ];
    for (const file of files) {
      expect((await upload(s, '/import?list=contacts', file)).body.code).toBe(
        'too_large',
      );
    }
    expect((await preview(s, names(20_000))).counts.new).toBe(20_000);
    expect(
      (await preview(s, `Name,Phone\nP,1\n${',\n'.repeat(100_000)}`)).counts
        .new,
    ).toBe(1);
  },
);
