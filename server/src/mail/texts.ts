import {codeRules, type Language, type Role} from '@steelyard/ledger';
import type {Mail} from './sender';

type Wording = Omit<Mail, 'to'>;

interface Invite {
  inviter: string;
  stall: string;
  roles: Role[];
}

const roleNames: Record<Language, Record<Role, string>> = {
  en: {
    owner: 'Owner',
    sales: 'Sales clerk',
    cashier: 'Cashier',
    stock: 'Stock keeper',
  },
  zh: {owner: '老板', sales: '开单员', cashier: '收银员', stock: '库管'},
};

export function codeMail(language: Language, code: string): Wording {
  const minutes = codeRules.lifeMinutes;
  return {
    en: {
      subject: 'Your Steelyard sign-in code',
      text:
        `Your sign-in code is ${code}\n\n` +
        `It works once, for ${minutes} minutes. Don't tell it to anyone.\n` +
        "If you didn't ask for it, you can ignore this mail.\n",
    },
    zh: {
      subject: '秤心登录验证码',
      text:
        `你的登录验证码是 ${code}\n\n` +
        `验证码 ${minutes} 分钟内有效，只能使用一次，不要告诉别人。\n` +
        '如果不是你本人操作，请忽略这封邮件。\n',
    },
  }[language];
}

/** A user's text, kept to one line and with no run of digits that could pass for a code. */
const quoted = (text: string) =>
  text
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
    .replace(/\d{4}(?=\d{2})/g, '$& ');

export function inviteMail(language: Language, invite: Invite): Wording {
  const inviter = quoted(invite.inviter);
  const stall = quoted(invite.stall);
  const roles = invite.roles.map(role => roleNames[language][role]);
  return {
    en: {
      subject: `Join ${stall} on Steelyard`,
      text:
        `${inviter} has invited you to "${stall}" as: ${roles.join(', ')}.\n\n` +
        'Open Steelyard and sign in with this email address. The stall will be on your list.\n' +
        'Ask them for the app and the address of their server.\n',
    },
    zh: {
      subject: `邀请你在秤心加入“${stall}”`,
      text:
        `${inviter} 邀请你加入“${stall}”，角色：${roles.join('、')}。\n\n` +
        '打开秤心，用这个邮箱登录，就能在档口列表里看到它。\n' +
        '应用和服务器地址，请问邀请你的人。\n',
    },
  }[language];
}
