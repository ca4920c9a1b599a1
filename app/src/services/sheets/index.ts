export * from './drawing';
export type {SharedFile} from './file';
export {cellsOf} from './layout/text';
export {shareFiles, sharesByDownload} from './shareFiles';
export * from './sheet';

/** receiptline and its character tables are large, so they load with the first sheet. */
export const loadRenderer = () => import('./render');
