export const sync = {
  title: 'Pending sync',
  states: {
    pending: 'Pending sync',
    approval: 'Waiting for an Owner',
    refused: 'Refused',
  },

  marker: 'Sync: {{state}}',
  synced: 'All synced',
  offline: 'Offline',
  pendingCount: '{{count}} pending',
  refusedCount: '{{count}} refused',

  syncedHint: 'Everything saved on this device is in the books.',
  offlineHint:
    'No connection. Keep working: records are safe on this device, and are sent by themselves when the signal returns.',
  refusedHint_one:
    '1 record is not in the books. Open it to correct or discard it.',
  refusedHint_other:
    '{{count}} records are not in the books. Open each to correct or discard it.',
  elsewhere_one: '1 more record waits in another stall.',
  elsewhere_other: '{{count}} more records wait in other stalls.',
  sendNow: 'Send now',
  sendAgain: 'Send again',
  sendAllAgain: 'Send all again',
  correct: 'Correct',
  waits: 'Waits for an earlier record that it needs.',
  forbidden: 'No permission. Ask an Owner to allow it, then send it again.',
  declined: 'An Owner declined it.',
  orphaned: 'A record that it needs was discarded.',
  discardTitle: 'Discard this record?',
  discardMessage:
    '“{{title}}” will never be in the books, and cannot be brought back.',
  discarded: 'Discarded',

  voidOf: 'Void: {{title}}',
  forDay: 'for {{day}}',
  goods: '{{name}} {{quantity}}',
  counted: '{{goods}}, counted',
  discount: 'Discount {{amount}}',
  paidInto: '{{amount}} paid into {{account}}',
  from: 'From {{account}}',
  into: 'Into {{account}}',

  approvals: {
    title: 'Approvals',
    waiting_one: '1 record needs your approval',
    waiting_other: '{{count}} records need your approval',
    why: 'They are for a closed day, from before a count, or over 7 days old.',
    asks_one: '{{name}} asks to enter 1 record',
    asks_other: '{{name}} asks to enter {{count}} records',
    unreadable: 'A request that this app cannot show',
    approve: 'Approve',
    approveAll: 'Approve all',
    decline: 'Decline',
    declineTitle: 'Decline these records?',
    declineMessage:
      'They stay out of the books, and go back to {{name}} to be corrected or discarded.',
    approved: 'Approved',
    partlyApproved:
      'Approved. {{count}} could not be posted and went back to be corrected.',
    declined: 'Declined',
    none: 'Nothing waits for approval',
    noneHint: 'When staff enter a record for a closed day, it shows here.',
  },

  closedDay: {
    staff: 'Today is closed. A record for today needs an Owner’s approval.',
    owner: 'Today is closed. A record for today changes the closed day.',
    movedOn: 'Today is closed. New records go to {{day}}.',
    forNextDay: 'Enter for the next day',
  },

  otherTab: 'Steelyard is open in another tab',
  otherTabHint:
    'One tab works at a time, so that nothing is lost. All that was saved there will be here.',
  useHere: 'Use here',
  unreadable: 'This device’s storage cannot be read',
  unreadableHint:
    'Unsent records are untouched. Free some space or restart the device, then try again.',
};
