import type {Chinese} from '../types';

export const sync: Chinese['sync'] = {
  title: '待同步',
  states: {
    pending: '待同步',
    approval: '待老板审批',
    refused: '被退回',
  },

  marker: '同步：{{state}}',
  synced: '已全部同步',
  offline: '离线',
  pendingCount: '{{count}} 条待同步',
  refusedCount: '{{count}} 条被退回',

  syncedHint: '本机保存的记录都已入账。',
  offlineHint: '没有网络，照常开单即可。记录已存在本机，有信号后会自动同步。',
  refusedHint_other: '有 {{count}} 条记录未入账，请点开修改或放弃。',
  elsewhere_other: '其他档口还有 {{count}} 条记录待同步。',
  sendNow: '立即同步',
  sendAgain: '重新同步',
  sendAllAgain: '全部重新同步',
  correct: '修改',
  waits: '要等前面相关的记录先入账。',
  forbidden: '没有权限。请老板开通后再重新同步。',
  declined: '老板没有批准。',
  orphaned: '与它相关的一条记录已被放弃。',
  discardTitle: '放弃这条记录？',
  discardMessage: '“{{title}}”将不会入账，也无法找回。',
  discarded: '已放弃',

  voidOf: '作废：{{title}}',
  forDay: '记入{{day}}',
  goods: '{{name}} {{quantity}}',
  counted: '实盘 {{goods}}',
  discount: '优惠 {{amount}}',
  paidInto: '{{account}}收款 {{amount}}',
  from: '付款账户：{{account}}',
  into: '收款账户：{{account}}',

  approvals: {
    title: '审批',
    waiting_other: '有 {{count}} 条记录等你审批',
    why: '这些记录的日期已日结、早于清点时间，或在 7 天以前。',
    asks_other: '{{name}} 申请补记 {{count}} 条记录',
    unreadable: '本应用无法显示的请求',
    approve: '批准',
    approveAll: '全部批准',
    decline: '不批准',
    declineTitle: '不批准这些记录？',
    declineMessage: '这些记录不会入账，将退回给 {{name}} 修改或放弃。',
    approved: '已批准',
    partlyApproved: '已批准。其中 {{count}} 条无法入账，已退回修改。',
    declined: '已退回',
    none: '没有待审批的记录',
    noneHint: '员工补记已日结日期的记录时，会显示在这里。',
  },

  closedDay: {
    staff: '今天已日结，记入今天需要老板审批。',
    owner: '今天已日结，记入今天会改动已日结的账。',
    movedOn: '今天已日结，新记录将记入{{day}}。',
    forNextDay: '记入次日',
  },

  otherTab: '秤心已在另一个标签页打开',
  otherTabHint:
    '为防止丢单，同一时间只能用一个标签页。那边保存的记录都会带过来。',
  useHere: '在这里使用',
  unreadable: '无法读取本机存储',
  unreadableHint: '未同步的记录没有被改动。请清理空间或重启设备后重试。',
};
