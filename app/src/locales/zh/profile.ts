import type {Chinese} from '../types';

export const profile: Chinese['profile'] = {
  name: '你的名字',
  nameHint: '会显示在你经手的记录上，所有档口通用。',

  setPassword: '设置密码',
  changePassword: '修改密码',
  currentPassword: '当前密码',
  currentWrong: '当前密码不对。',
  forgot: '忘记密码',
  newPassword: '新密码',
  newPasswordHint: '8 到 128 个字符，用几个不相干的词更安全。',
  signsOthersOut: '保存后，你的其他设备会退出登录。',
  passwordSaved: '密码已保存',

  devices: '已登录的设备',
  devicesHint: '手机丢了？在这里让它退出登录。30 天未使用的设备会自动退出。',
  thisDevice: '本机',
  unnamed: '未命名设备',
  lastUsed: '最近使用 {{moment}}',
  signedIn: '登录于 {{moment}}',
  signOutTitle: '让 {{name}} 退出登录？',
  signOutMessage:
    '它下次联网时会清除账目。上面还没同步的记录会保留，等你在那台设备上重新登录后再同步。',
  signedOut: '{{name}} 已退出登录',
};
