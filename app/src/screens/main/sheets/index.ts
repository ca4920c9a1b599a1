export {useHandoverSheet} from './handoverSheet';
export {preloadSheets, SheetsProvider, useSheets} from './SheetsProvider';
export {useTicketSheet} from './ticketSheet';
