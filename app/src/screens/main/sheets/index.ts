export {useHandoverSheet} from './handoverSheet';
export {SheetsProvider, useSheets} from './SheetsProvider';
export {useTicketSheet} from './ticketSheet';
