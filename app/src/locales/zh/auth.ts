import type {Chinese} from '../types';

export const auth: Chinese['auth'] = {
  tagline: '档口的开单、库存和收支账本',
  signIn: '登录',
  email: '邮箱',
  password: '密码',
  code: '验证码',
  sendCode: '发送验证码',
  codeSent: '请输入发到 {{email}} 的验证码，{{minutes}} 分钟内有效。',
  resend: '重新发送',
  usePassword: '改用密码登录',
  useCode: '改用验证码登录',
  expired: '登录已失效。未同步的记录都还在，重新登录后会自动同步。',
  otherLanguage: 'English',
};

export const server: Chinese['server'] = {
  title: '服务器',
  address: '服务器地址',
  hint: '就是在电脑上打开秤心用的网址，可以问老板。',
  needed: '请先填写档口账本所在的服务器。',
  choose: '设置服务器',
  connect: '连接',
};

export const stalls: Chinese['stalls'] = {
  choose: '选择档口',
  switch: '切换档口',
  switchFrom: '{{name}}，切换档口',
  new: '新建档口',
  name: '档口名称',
  city: '城市（选填）',
  create: '创建档口',
  current: '当前',
  none: '还没有档口',
  noneHint: '可以自己新建一个，或请档口老板邀请 {{email}}。',
  stranded_other:
    '有 {{count}} 条未同步的记录属于你已不在的档口。记录还在，老板重新邀请你后会自动同步。',
  refresh: '查看邀请',
  opening: '正在加载档口账本…',
  chooseAnother: '换一个档口',
};

export const signOut: Chinese['signOut'] = {
  action: '退出登录',
  title: '退出登录？',
  waiting_other:
    '还有 {{count}} 条记录没有同步，会留在本机，等你再次登录后同步。',
};
