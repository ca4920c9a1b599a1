import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../../../../components';
import {useProduct} from '../../../../../store/hooks';
import type {PadProps} from './Figure';

/** What came of the last edit, until the next one. A toast would lie on the keypad. */
export function EditNotice({editing, edit}: PadProps) {
  const {t} = useTranslation();
  const {draft, fault, removed, repriced} = editing;
  const name = useProduct(removed?.productId)?.name;
  if (removed) {
    return (
      <Button
        kind="clear"
        icon="undo"
        label={t('sales.putBack', {name})}
        onPress={() => edit({type: 'addLine', line: removed})}
      />
    );
  }
  if (fault && !fault.place) {
    const empty = draft.lines.length === 0;
    return (
      <Notice
        tone="error"
        message={t(empty ? 'sales.noLines' : `reasons.${fault.reason}`)}
      />
    );
  }
  return repriced && <Notice message={t('sales.repriced')} />;
}
