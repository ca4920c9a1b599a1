import {sum, toMilli, toQty, type LotRef} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../../../components';
import {useLot, useProduct, useRecord} from '../../../../../store/hooks';
import {quantityText} from '../../../../../utils';
import {qtyMilliOf, type TicketDraft} from '../draft/draft';
import {isSameLot} from '../draft/lastSale';

/** How much of a lot the whole ticket takes. */
export const wantedMilliOf = ({lines}: TicketDraft, lot: LotRef): number =>
  sum(lines.filter(line => isSameLot(line, lot)).map(qtyMilliOf));

interface Props {
  lot: LotRef;
  wantedMilli: number;
  /** The ticket that is being rewritten, whose goods come back first. */
  replacedId: string | undefined;
  /** Also says what is on hand when that is enough. */
  always?: boolean;
}

export function Shortage({lot, wantedMilli, replacedId, always}: Props) {
  const {t} = useTranslation();
  const unit = useProduct(lot.productId)?.unit;
  const replaced = useRecord('ticket', replacedId).record;
  const comingBack = replaced && !replaced.voided ? replaced.lines : [];
  const onHandMilli = sum(
    [useLot(lot), ...comingBack.filter(line => isSameLot(line, lot))].map(
      goods => toMilli(goods?.qty ?? '0'),
    ),
  );
  const stock = quantityText(toQty(onHandMilli), unit, t);
  if (wantedMilli > Math.max(0, onHandMilli)) {
    return (
      <Text aria-live="polite" bold size="small" tone="warning">
        {t(onHandMilli > 0 ? 'sales.beyondStock' : 'sales.outOfStock', {stock})}
      </Text>
    );
  }
  return (
    always && (
      <Text size="small" tone="muted">
        {t('sales.inStock', {stock})}
      </Text>
    )
  );
}
