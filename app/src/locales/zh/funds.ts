import type {Chinese} from '../types';

export const funds: Chinese['funds'] = {
  title: '资金账户',
  totalShown: '可见账户合计',
  add: '添加资金账户',
  edit: '编辑账户',
  kind: '类型',
  kindHints: {
    cash: '钱箱或腰包。各自保管货款的人，请各用一个账户。',
    bank: '银行账户或银行卡。',
    wallet: '微信、支付宝等。',
    owner: '老板收走或垫付的钱。员工只能看到名称。',
  },
  namesake: '已有同名账户，加个字以便区分。',
  active: '启用',
  activeHint: '停用后不再出现在选项中。余额为零才能停用。',
  inactive: '已停用',
  hidden: '不可见',
  negative: '余额为负',
  negativeHint:
    '这个账户的支出多于收入。请检查是否漏记了收款、转账或期初余额。',
  ownerPutIn: '老板垫付的多于收走的。',
  transfer: '从此账户转出',
};
