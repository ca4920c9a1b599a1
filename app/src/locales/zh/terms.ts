import type {Chinese} from '../types';

export const terms: Chinese['terms'] = {
  ticket: '销售单',
  product: '商品',
  quantity: '数量',
  unit: '单位',
  truckload: '车次',
  fundAccount: '资金账户',
  commission: '代卖费',
  walkIn: '散客',
  ownGoods: '自营',
  consignment: '代卖',
  onCredit: '赊欠',
};

export const units: Chinese['units'] = {
  jin: '斤',
  kg: '公斤',
  box: '箱',
  piece: '个',
};

export const quantities: Chinese['quantities'] = {
  jin: '{{qty}} 斤',
  kg: '{{qty}} 公斤',
  box_other: '{{qty}} 箱',
  piece_other: '{{qty}} 个',
};

export const roles: Chinese['roles'] = {
  owner: '老板',
  sales: '开单员',
  cashier: '收银员',
  stock: '库管',
};

export const contactKinds: Chinese['contactKinds'] = {
  customer: '客户',
  consignor: '货主',
  supplier: '供应商',
};

export const accountKinds: Chinese['accountKinds'] = {
  cash: '现金',
  bank: '银行',
  wallet: '手机钱包',
  owner: '老板账户',
};

export const recordKinds: Chinese['recordKinds'] = {
  purchase: '进货单',
  ticket: '销售单',
  cashEntry: '收支记录',
  stocktake: '盘点',
  stockTransfer: '调拨',
  opening: '期初余额',
  writeOff: '减免',
  commissionChange: '代卖费调整',
  settlement: '交账',
};

export const cashKinds: Chinese['cashKinds'] = {
  receipt: '收款',
  payment: '付款',
  transfer: '转账',
};

export const cashCategories: Chinese['cashCategories'] = {
  ticket: '按单收款',
  total_debt: '按总欠款收款',
  other_in: '其他收款',
  daily: '日常费用',
  truckload: '车次费用',
  purchase: '进货付款',
  consignor: '货主结算',
  other_out: '其他付款',
  transfer: '转账',
};

export const ticketStates: Chinese['ticketStates'] = {
  unpaid: '未付',
  partial: '部分已付',
  paid: '已付',
  void: '已作废',
};
