import type {Screens} from '../../../navigation/types';
import {unbuilt} from '../../../navigation/unbuilt';

export type StaffParams = {
  Staff: undefined;
  MemberForm: {memberId?: string} | undefined;
  Activity: undefined;
};

export const staffScreens: Screens<StaffParams> = {
  Staff: {path: 'staff', needs: 'stall.manage', load: unbuilt},
  MemberForm: {path: 'member-form', needs: 'stall.manage', load: unbuilt},
  Activity: {path: 'activity', needs: 'books.oversee', load: unbuilt},
};
