import excel from 'exceljs';
import readExcelFile from 'read-excel-file/node';
import {ok} from '../support';

export async function xlsx(sheets) {
  const workbook = new excel.Workbook();
  for (const [name, rows] of Object.entries(sheets)) {
    workbook.addWorksheet(name).addRows(rows);
  }
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

/** Read by another library than the one that wrote it. */
export async function sheetsOf(bytes) {
  const sheets = await readExcelFile(bytes);
  return Object.fromEntries(sheets.map(({sheet, data}) => [sheet, data]));
}

export const upload = (s, path, file, who = 'owner') =>
  s.call('POST', path, Buffer.from(file), who);

export const preview = (s, file, list = 'contacts') =>
  ok(upload(s, `/import/preview?list=${list}`, file));

export const importFile = (s, file, list = 'contacts') =>
  ok(upload(s, `/import?list=${list}`, file));
