import type {Chinese} from '../types';

export const home: Chinese['home'] = {
  sales: '今日销售',
  receivables: '应收欠款',
  customers_other: '{{count}} 位客户',
  walkIns: '另有散客未付 {{amount}}',
  funds: '现有资金',
  accounts_other: '{{count}} 个资金账户',
  stock: '现有库存',
  products_other: '{{count}} 种商品',
  truckloads_other: '{{count}} 个代卖车次在售',
  belowZero_other: '{{count}} 项负库存',
  latestTickets: '最新开单',
  largestDebts: '欠款最多',
  largestBalances: '主要账户',
  actions: {
    TicketEditor: '开单',
    ReceiptForm: '收款',
    PurchaseForm: '进货',
  },

  firstSteps: '开张准备',
  steps: {
    product: '添加商品',
    customer: '添加客户',
    account: '新建资金账户',
  },
  stepHints: {
    product: '卖什么货，按什么单位、什么价格',
    customer: '会赊账的老主顾',
    account: '现金账户已建好。如用银行卡或手机收款，请再添加。',
  },
  stepDone: '已完成，可以继续添加。',
  notSetUp: '档口还没有商品，请老板或库管先添加。',
};
