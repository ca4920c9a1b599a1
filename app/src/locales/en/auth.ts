export const auth = {
  tagline: 'Your stall’s tickets, stock and cash book',
  signIn: 'Sign in',
  email: 'Email',
  password: 'Password',
  code: 'Code',
  sendCode: 'Send code',
  codeSent:
    'Enter the code mailed to {{email}}. It is good for {{minutes}} minutes.',
  resend: 'Send a new code',
  usePassword: 'Use a password instead',
  useCode: 'Use a mailed code instead',
  expired:
    'You have been signed out. Unsent records are kept, and are sent once you sign in again.',
  otherLanguage: '中文',
};

export const server = {
  title: 'Server',
  address: 'Server address',
  hint: 'The address at which your stall opens Steelyard on a computer. The owner has it.',
  needed: 'First tell the app where your stall’s books are kept.',
  choose: 'Set the server',
  connect: 'Connect',
};

export const stalls = {
  choose: 'Choose a stall',
  switch: 'Switch stall',
  switchFrom: '{{name}}, switch stall',
  new: 'New stall',
  name: 'Stall name',
  city: 'City (optional)',
  create: 'Create stall',
  current: 'Open now',
  none: 'No stall yet',
  noneHint: 'Create your own, or ask a stall’s owner to invite {{email}}.',
  stranded_one:
    '{{count}} unsent record belongs to a stall that you are no longer in. It is kept, and is sent if the owner invites you again.',
  stranded_other:
    '{{count}} unsent records belong to a stall that you are no longer in. They are kept, and are sent if the owner invites you again.',
  refresh: 'Check for invites',
  opening: 'Fetching the stall’s books…',
  chooseAnother: 'Choose another stall',
};

export const signOut = {
  action: 'Sign out',
  title: 'Sign out?',
  waiting_one:
    '{{count}} record is still unsent. It stays on this device until you sign in here again.',
  waiting_other:
    '{{count}} records are still unsent. They stay on this device until you sign in here again.',
};
