import type {Chinese} from '../types';

export const reports: Chinese['reports'] = {
  title: '报表',
  titles: {
    DailySales: '销售日报',
    CashClose: '收银日结',
    FundBalances: '资金余额',
    ProfitAndLoss: '盈亏报表',
    TruckloadSettlement: '货主车次结算',
  },
  printOrShare: '打印或分享',
  chart: '图表：{{title}}',
  byDay: '按日期',
  others: '其他',
  none: '没有可统计的数据',
  noneHint: '请在上方选择其他日期。',
  unsent: '还有待同步的记录，未计入本报表。',
  tooLong: '一张报表最多打印 {{most}} 行，请缩短日期范围。',

  records: '单据',
  lists: {
    ticket: '销售单',
    receipt: '收款',
    payment: '付款',
    stocktake: '盘点',
    settlement: '交账',
    writeOff: '减免',
  },
  noRecords: '这段时间没有这类单据',
  voidsHint: '报表把作废计入作废当天，可能晚于原单据的日期。',

  sales: {
    total: '销售额',
    own: '自营',
    consigned: '代卖',
    byProduct: '按商品',
  },
  cash: {
    opening: '期初余额',
    closing: '期末余额',
    transfers: '转账',
    difference: '长短款',
    closed: '已日结',
    open: '未日结',
    byAccount: '按账户',
  },
  profit: {
    profit: '利润',
    sales: '自营销售额',
    cost: '销售成本',
    otherIncome: '其他收入',
    expenses: '费用',
    stockLoss: '库存损耗',
    income: '收入',
    costs: '成本费用',
  },
  truckloads: {
    byTruckload: '按车次',
    latestDues: '最近车次的应付货款',
    state: '状态',
    due: '应付',
    paid: '已付',
    left: '未付',
    latest:
      '合计包含全部 {{all}} 个车次，明细只列出最近 {{listed}} 个。其余车次请选择更早的日期查看。',
  },
};
