import {distinctNames, staffRows} from '../../src/screens/main/staff/members';

const member = (userId, displayName, status = 'active') => ({
  userId,
  displayName,
  status,
  inviteEmail: `${userId}@example.com`,
});

test('someone who was invited back is listed once, and those who left come last', () => {
  const rows = staffRows([
    member('li', 'Li', 'removed'),
    member('wu', 'Wu', 'removed'),
    member('wu', 'Wu'),
  ]);
  expect(rows.map(row => row.member)).toEqual([
    member('wu', 'Wu'),
    member('li', 'Li', 'removed'),
  ]);
});

test('a clerk who takes a colleague’s name is told apart by email', () => {
  const names = distinctNames([
    member('li', 'Li'),
    member('zhao', 'Li'),
    member('wu', 'Wu', 'removed'),
    member('wu', 'Wu'),
  ]);
  expect([...names.values()]).toEqual([
    'Li (li@example.com)',
    'Li (zhao@example.com)',
    'Wu',
  ]);
});
