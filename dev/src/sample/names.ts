import type {Language, Unit} from '@steelyard/ledger';

export type Words = Record<Language, string>;

const both = (zh: string, en: string): Words => ({zh, en});
const sample = (zh: string, en: string) =>
  both(`${zh}（示例）`, `${en} (sample)`);

export const words = {
  stall: both('示例果蔬行', 'Sample Produce'),
  city: both('北京', 'Beijing'),
  secondStall: both('示例果蔬行二档', 'Sample Produce No. 2'),
  secondCity: both('天津', 'Tianjin'),
  owner: both('示例老板', 'Sample owner'),
  sales: both('示例开单员', 'Sample clerk'),
  cashier: both('示例收银员', 'Sample cashier'),
  stock: both('示例库管', 'Sample stock keeper'),
  cash: both('现金', 'Cash'),
  wallet: both('微信收款', 'WeChat Pay'),
  bank: both('银行卡', 'Bank'),
  ownersPurse: both('老板备用金', 'Owner’s purse'),
  freight: both('运费', 'Freight'),
  unloading: both('卸车费', 'Unloading'),
  cartonsSold: both('卖废纸箱', 'Old cartons sold'),
  roundOff: both('抹零', 'Round-off'),
  goodsReturned: both('客户退货', 'The goods came back'),
  weeklyCount: both('每周盘点', 'Weekly count'),
};

export const expenses = [
  both('伙食', 'Meals'),
  both('塑料袋、胶带', 'Bags and tape'),
  both('市场卫生费', 'Market cleaning fee'),
  both('三轮车送货', 'Tricycle delivery'),
];

export interface Produce {
  name: Words;
  unit: Unit;
  priceCents: number;
  /** Units in one package; 1 for what isn't weighed. */
  perPackage: number;
}

const produce = (
  name: Words,
  unit: Unit,
  priceCents: number,
  perPackage = 1,
): Produce => ({name, unit, priceCents, perPackage});

const vegetables = [
  produce(both('大白菜', 'Cabbage'), 'jin', 85, 50),
  produce(both('土豆', 'Potatoes'), 'jin', 130, 60),
  produce(both('西红柿', 'Tomatoes'), 'jin', 280, 40),
  produce(both('黄瓜', 'Cucumbers'), 'jin', 260, 30),
  produce(both('青椒', 'Green peppers'), 'jin', 320, 30),
  produce(both('胡萝卜', 'Carrots'), 'jin', 120, 40),
  produce(both('生姜', 'Ginger'), 'kg', 1150, 10),
  produce(both('金针菇', 'Enoki'), 'box', 5500),
  produce(both('冬瓜', 'Winter melon'), 'piece', 2200),
];

export const consignors = [
  {
    name: sample('烟台果园', 'Yantai Orchard'),
    goods: [
      produce(both('红富士', 'Fuji apples'), 'box', 8800),
      produce(both('秋月梨', 'Pears'), 'box', 7200),
    ],
  },
  {
    name: sample('赣南合作社', 'Gannan Co-op'),
    goods: [produce(both('脐橙', 'Navel oranges'), 'jin', 380, 30)],
  },
  {
    name: sample('桂林果场', 'Guilin Groves'),
    goods: [produce(both('砂糖橘', 'Mandarins'), 'jin', 420, 25)],
  },
  {
    name: sample('海南蕉园', 'Hainan Plantation'),
    goods: [produce(both('香蕉', 'Bananas'), 'box', 6000)],
  },
];

export const suppliers = [
  sample('寿光菜园', 'Shouguang Growers'),
  sample('张北农场', 'Zhangbei Farm'),
  sample('固安大棚', 'Gu’an Greenhouses'),
];

const places = [
  both('东门', 'East Gate'),
  both('西街', 'West Street'),
  both('南桥', 'South Bridge'),
  both('北站', 'North Station'),
  both('河畔', 'Riverside'),
  both('钟楼', 'Bell Tower'),
  both('柳巷', 'Willow Lane'),
];

const trades = [
  both('菜店', 'Grocer'),
  both('饭馆', 'Diner'),
  both('超市', 'Market'),
  both('食堂', 'Canteen'),
  both('水果铺', 'Fruit'),
  both('火锅', 'Hotpot'),
];

export const inTurn = <Item>(items: readonly Item[], index: number): Item =>
  items[index % items.length] as Item;

/** Once a list of names is used up, its next rounds are numbered. */
function numbered({zh, en}: Words, index: number, perRound: number): Words {
  const round = Math.floor(index / perRound) + 1;
  return round === 1 ? {zh, en} : both(`${zh}${round}号`, `${en} ${round}`);
}

export function customerName(index: number): Words {
  const [place, trade] = [inTurn(places, index), inTurn(trades, index)];
  const name = both(place.zh + trade.zh, `${place.en} ${trade.en}`);
  const {zh, en} = numbered(name, index, places.length * trades.length);
  return sample(zh, en);
}

export function ownProduce(index: number): Produce {
  const kind = inTurn(vegetables, index);
  return {...kind, name: numbered(kind.name, index, vegetables.length)};
}
