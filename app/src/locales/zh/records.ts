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
};
