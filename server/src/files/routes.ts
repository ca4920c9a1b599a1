import {Readable} from 'node:stream';
import {endpoints} from '@steelyard/ledger';
import {route} from '../http/route';
import {readStall} from '../stalls/rows';
import {findAccount, findContact} from '../statements/subject';
import {fileName, sendFile} from './download';
import {exportAccountOfSales} from './export/accountOfSales';
import {exportBooks} from './export/books';
import {journal} from './export/journal';
import {exportStatement} from './export/statement';
import {importFile, previewImport} from './import/run';
import {templateSheet} from './import/template';
import {wordsIn} from './words';
import {sendWorkbook} from './workbook';

export const fileRoutes = [
  route(endpoints.exportJournal, async ({db, caller, params, res}) => {
    const stall = await readStall(db, params.stallId, caller.roles);
    const text = Readable.from(journal(db, stall.id), {objectMode: false});
    await sendFile(res, `${fileName('Steelyard', stall.name)}.journal`, text);
  }),
  route(endpoints.exportBooks, exportBooks),
  route(endpoints.exportContactStatement, exportStatement(findContact)),
  route(endpoints.exportAccountStatement, exportStatement(findAccount)),
  route(endpoints.exportAccountOfSales, exportAccountOfSales),

  route(endpoints.readImportTemplate, ({query: {list, language}, res}) => {
    const say = wordsIn(language);
    return sendWorkbook(res, fileName(say(list), say('template')), [
      templateSheet(list, say),
    ]);
  }),
  route(endpoints.previewImport, previewImport),
  route(endpoints.importFile, importFile),
];
