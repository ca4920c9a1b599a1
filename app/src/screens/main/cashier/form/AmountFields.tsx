import {formatCents} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {Chip, MoneyField, Notice, Row, ToggleRow} from '../../../../components';
import {hasKeyboard} from '../../../../utils';
import {roundSumsUnder} from '../debts';
import {figureStyle} from './figureStyle';
import type {CashDraft} from './useCashForm';

/** The amount, with one tap for all that is owed and one for rounding the odd cents off. */
export function AmountFields({draft}: {draft: CashDraft}) {
  const {t} = useTranslation();
  const {amountCents, owedCents = 0, roundableCents, waitingRoundOff} = draft;
  const owed = {amount: formatCents(owedCents)};
  const take = (cents: number) => {
    draft.setAmount(cents);
    draft.setRoundsOff(cents < owedCents);
  };
  return (
    <>
      <MoneyField
        form={draft.form}
        name="amountCents"
        label={t('common.amount')}
        error={draft.tooMuch ? t('cashier.onlyOwed', owed) : undefined}
        autoFocus={hasKeyboard}
        style={figureStyle}
      />
      {owedCents > 0 && (
        <Row>
          <Chip
            label={t('cashier.allOwed', owed)}
            selected={amountCents === owedCents}
            onPress={() => take(owedCents)}
          />
          {roundSumsUnder(owedCents, draft.limitCents).map(cents => (
            <Chip
              key={cents}
              label={t('cashier.roundTo', {amount: formatCents(cents)})}
              selected={amountCents === cents && draft.roundsOff}
              onPress={() => take(cents)}
            />
          ))}
        </Row>
      )}
      {roundableCents > 0 && (
        <ToggleRow
          flush
          title={t('cashier.roundOffRest', {
            amount: formatCents(roundableCents),
          })}
          value={draft.roundsOff}
          onChange={draft.setRoundsOff}
        />
      )}
      {waitingRoundOff && (
        <Notice
          message={t('cashier.roundOffWaits', {
            amount: formatCents(waitingRoundOff.amountCents),
          })}
        />
      )}
    </>
  );
}
