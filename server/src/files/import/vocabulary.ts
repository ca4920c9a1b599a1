import type {
  ContactKind,
  ImportColumn,
  ImportList,
  Unit,
} from '@steelyard/ledger';

/** The characters of the words below, as traditional Chinese writes them. */
const traditional =
  '稱戶顧買貨銷託應來單類別聯繫係絡電話機號碼備註說餘額結產計價認數庫進總個隻頁匯彙製導';
const simplified =
  '称户顾买货销托应来单类别联系系络电话机号码备注说余额结产计价认数库进总个只页汇汇制导';

const simplify = (text: string) =>
  text.replace(
    /\p{sc=Han}/gu,
    character => simplified[traditional.indexOf(character)] ?? character,
  );

/** A word without its case, width, spaces and punctuation. */
export const bare = (text: string): string =>
  simplify(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Finds what a word means, from patterns that each match a whole bare word. */
function glossary<Meaning extends string>(
  patterns: Partial<Record<Meaning, string>>,
) {
  const entries = Object.entries(patterns).map(
    ([meaning, pattern]) =>
      [meaning as Meaning, new RegExp(`^(${pattern})$`)] as const,
  );
  return (text: string): Meaning | undefined => {
    const word = bare(text);
    return entries.find(([, pattern]) => pattern.test(word))?.[0];
  };
}

const naming = '(name|名称|姓名|名字|名)?';
const kinds = {
  customer: `(customers?|clients?|buyers?|客户|顾客|买家)${naming}`,
  consignor: `(consignors?|货主|代销货主|委托人)${naming}`,
  supplier: `(suppliers?|vendors?|供应商|供货商)${naming}`,
};

export const kindNamed = glossary<ContactKind>(kinds);

export const unitNamed = glossary<Unit>({
  jin: 'jins?|catty|斤|市斤',
  kg: 'kgs?|kilos?|kilograms?|公斤|千克',
  box: 'box|boxes|cartons?|箱|盒',
  piece: 'pieces?|pcs?|each|个|件|只',
});

export const columnNamed: Record<
  ImportList,
  (header: string) => ImportColumn | undefined
> = {
  contacts: glossary({
    name: `(full|contact)?name|姓名|名称|名字|往来单位|${Object.values(kinds).join('|')}`,
    kind: '(contact)?(kind|type)|(往来)?(类型|类别)|身份',
    phone:
      '(phone|telephone|tel|mobile|cell)(phone)?(number|no)?|(联系|联络)?(电话|手机)(号码?)?|联系方式',
    note: 'notes?|remarks?|comments?|memo|备注|说明',
    balance:
      '(opening)?(balance|debt)|opening|owes|owing|(amount)?owed|(期初)?(余额|欠款|结欠|尚欠|应收款?|应付款?)(金?额|余额)?|期初',
  }),
  products: glossary({
    name: `name|名称|品名|(products?|items?|goods|商品|产品|货品|货物)${naming}`,
    unit: 'units?|uom|(计量)?单位',
    price: '(default|unit|selling|sale)?price|(默认)?(单价|售价|价格|销售价)',
    qty: '(opening)?(stock|qty|quantity)|stock(qty|quantity)|onhand|(期初)?(库存|数量|库存数?量)',
    unitCost: '(unit)?cost|costprice|进价|进货价|成本|成本价|成本单价|单位成本',
    value:
      '(stock|total)?value|totalcost|(期初|库存)(金额|成本|价值)|货值|总成本',
  }),
};

/** Vaguer headers, which count only where no other column has their meaning. */
export const columnHinted: typeof columnNamed = {
  contacts: glossary({name: 'contacts?|联系人|联络人', balance: 'amount|金额'}),
  products: glossary({value: 'amount|金额'}),
};

/** The first cell of a row that sums up or signs off a list. */
export const isFooter = (text: string): boolean =>
  /^((grand|sub)?totals?|sum|(本页)?(总?合计|总计|小计|共计|总额|汇总))(\d+\p{L}*)?$/u.test(
    bare(text),
  ) ||
  /^(notes?|source|(prepared|printed|exported|generated)( \w+)?|制表.{0,2}|打印..|导出..|备?注|说明)\s*[:：]/i.test(
    simplify(text),
  );
