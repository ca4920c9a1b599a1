import type {Chinese} from '../types';

export const records: Chinese['records'] = {
  tradingDay: '营业日',
  writtenBy: '经手人',
  approvedBy: '批准人',
  voidTitle: '作废这笔记录？',
  voided: '已作废',
  voidedBy: '{{name}} 于 {{when}} 作废：{{reason}}',
  whatHappened: '实际是哪种情况？',
  countedSince: '这笔记录之后盘过点或交过账，选错会影响盘点结果。',
  wentBack: '现在退货退款',
  slip: '记错了，实际没发生',
  notInBooks: '这笔记录没有入账，原因见“待同步”。',
  unfinished: {
    purchase: '有一张进货单还没保存（{{when}}）。',
    stocktake: '有一次盘点还没保存（{{when}}）。',
    resume: '接着填',
  },

  writeOff: {
    owedToUs: '对方还欠',
    weOwe: '我们还欠',
    loss: '这笔钱不再收取，记为档口的损失。',
    gain: '这笔钱不再支付，记为档口的收益。',
    roundOffOnly:
      '你只能把 {{limit}} 以内的尾数一次抹清，其他减免需要老板操作。',
    roundOff: '抹零',
    undone: '因作废而撤销',
    voidHint: '这笔欠款将恢复。',
  },
  opening: {
    amount: {
      customer: '客户欠我们',
      supplier: '我们欠供应商',
      consignor: '我们欠货主',
      account: '账户余额',
      product: '总成本',
    },
    hint: '停用旧账本时的数字，不算收入或支出。',
    minusHint: '如果方向相反，请在前面加负号。',
    truckloadLabel: '期初',
    truckloadHint: '这笔余额会记成一个车次，以后按这个车次付款。',
    voidHint: '作废后等于从未录入，可以重新填写。',
  },
  commission: {
    change: '调整代卖费',
    rate: '费率',
    before: '原费率',
    hint: '适用于这一车的全部销售，包括已经卖出的。',
    outcome: '代卖费将变为 {{commission}}，还应付 {{left}}。',
    noVoid: '如需撤销，请在车次页面再调整一次。',
  },
};
