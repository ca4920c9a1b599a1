import type {Screens} from '../../../navigation/types';

export type StaffParams = {
  Staff: undefined;
  MemberForm: {memberId?: string} | undefined;
  Activity: {userId?: string} | undefined;
};

export const staffScreens: Screens<StaffParams> = {
  Staff: {
    path: 'staff',
    needs: 'stall.manage',
    load: () => import('./StaffScreen'),
  },
  MemberForm: {
    path: 'member-form',
    needs: 'stall.manage',
    load: () => import('./MemberFormScreen'),
  },
  Activity: {
    path: 'activity',
    needs: 'books.oversee',
    load: () => import('./ActivityScreen'),
  },
};
