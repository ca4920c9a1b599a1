export const profile = {
  name: 'Your name',
  nameHint: 'Shown on the records that you write, in all your stalls.',

  setPassword: 'Set a password',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  currentWrong: 'That is not your current password.',
  forgot: 'I have forgotten it',
  newPassword: 'New password',
  newPasswordHint:
    '8 to 128 characters. A few unrelated words make a good one.',
  signsOthersOut: 'Saving signs you out on your other devices.',
  passwordSaved: 'Password saved',

  devices: 'Signed-in devices',
  devicesHint:
    'Lost a phone? Sign it out here. A device that goes unused for 30 days is signed out by itself.',
  thisDevice: 'This device',
  unnamed: 'Unnamed device',
  lastUsed: 'Last used {{moment}}',
  signedIn: 'Signed in {{moment}}',
  signOutTitle: 'Sign out {{name}}?',
  signOutMessage:
    'The books leave it when it next connects. Records still unsent on it wait until you sign in there again.',
  signedOut: '{{name}} is signed out',
};
