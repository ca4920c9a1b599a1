import type {Download} from '@playwright/test';
import readExcelFile from 'read-excel-file/node';

/** The rows of each sheet, by its name. */
export async function sheetsOf(download: Download) {
  const sheets = await readExcelFile(await download.path());
  return Object.fromEntries(sheets.map(({sheet, data}) => [sheet, data]));
}
