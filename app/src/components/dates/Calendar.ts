import {onDemand} from '../onDemand';

export const Calendar = onDemand(() => import('./MonthCalendar'));
