import type {Chinese} from '../types';

export const me: Chinese['me'] = {
  stall: '本档口',
  files: '导入与导出',
  account: '账号',
  language: '语言',
  theme: '外观',
  themes: {system: '跟随系统', light: '浅色', dark: '深色'},

  settings: {
    title: '档口设置',
    names: {
      name: '档口名称',
      city: '城市',
      timeZone: '时区',
      dayStartsAt: '营业日开始时间',
      commissionBps: '代卖费率',
      roundOffCents: '抹零上限',
      staffAddContacts: '谁能添加往来对象',
      units: '单位',
    },
    commissionHint: '此后到货的车次，按销售额的这个比例收取代卖费。',
    offer:
      '未结清的车次也改用新费率吗？请勾选要改的车次，已售出的部分也会按新费率重算。',
    outcome: '已计代卖费：{{before}} → {{after}}',
    unitsOffered: '新商品可选的单位',
    noUnit: '请至少保留一个单位。',
    defaultUnit: '默认单位',
    tradingDay: '营业日',
    dayStartsHint:
      '如果跨夜营业，可填 20:00 这样的时间。中午 12 点及以后开始的营业日算作次日。已有单据的日期不变。',
    otherZone: '使用输入的时区，如 Asia/Baku',
    staff: '员工权限',
    roundOffHint: '收银员结清欠款时，最多可以抹去的零头。',
  },
};
