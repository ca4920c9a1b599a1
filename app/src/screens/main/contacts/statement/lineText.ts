import {formatCents} from '@steelyard/ledger';
import type {TFunction} from 'i18next';
import {present} from '../../../../services/sheets';
import {quantityText} from '../../../../utils/quantityText';
import {ticketName} from '../../selling/sales/words';
import type {Line} from './lines';
import type {Subject} from './subject';

function nameOf(line: Line, {kind}: Subject, t: TFunction): string {
  const {category, record} = line;
  if (line.kind === 'commission') {
    return t('terms.commission');
  }
  if (line.kind === 'count') {
    return t('contacts.statement.count');
  }
  if (line.kind === 'write_off') {
    return t('recordKinds.writeOff');
  }
  if (kind === 'customer' && line.kind === 'receipt') {
    return t('cashKinds.receipt');
  }
  if (record.recordKind === 'ticket') {
    return ticketName(
      {number: line.ticketNumber, slipCode: line.slipCode ?? ''},
      t,
    );
  }
  if (kind !== 'fund' && category === 'other_out') {
    return t('contacts.statement.refund');
  }
  if (kind !== 'fund' && category === 'other_in') {
    return t('contacts.statement.paidBack');
  }
  return category
    ? t(`cashCategories.${category}`)
    : t(`recordKinds.${record.recordKind}`);
}

function titleOf(line: Line, subject: Subject, t: TFunction): string {
  const title = nameOf(line, subject, t);
  if (line.isCorrection) {
    return t('contacts.statement.correctionOf', {title});
  }
  return line.isVoid ? t('contacts.statement.voidOf', {title}) : title;
}

/** What a line says, on the screen and on the sheet alike. */
export function lineText(line: Line, subject: Subject, t: TFunction) {
  const goods = line.goods.flatMap(
    ({name, qty, unit, weighing, unitPriceCents, lineCents}) => [
      t('contacts.statement.goods', {
        name,
        quantity: quantityText(qty, unit, t),
        price: formatCents(unitPriceCents),
        amount: formatCents(lineCents),
      }),
      weighing && `(${t('sheets.ticket.weighing', weighing)})`,
    ],
  );
  return {
    title: titleOf(line, subject, t),
    context: present(
      line.contactName,
      line.accountName,
      !subject.truckload && line.truckloadLabel,
    ),
    details: present(
      ...goods,
      line.discountCents > 0 &&
        `${t('sheets.ticket.discount')} ${formatCents(-line.discountCents)}`,
      line.note,
    ),
  };
}
