export {
  cellDots,
  dotsPerMm,
  heightOf,
  lineDots,
  linesOf,
  textOf,
  type Drawing,
  type DrawnLine,
  type Run,
} from './drawing';
export type {SharedFile} from './file';
export {cellsOf} from './layout/text';
export {pagesOf} from './pages';
export {shareFiles, sharesByDownload} from './shareFiles';
export * from './sheet';

/** receiptline and its character tables are large, so they stay out of the first screen's script. */
export const loadRenderer = () => import('./render');
