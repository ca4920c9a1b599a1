import {useWatch} from 'react-hook-form';
import {ChoiceField} from '../../../../components';
import {useAccounts} from '../../../../store/hooks';
import {isInUse} from '../../funds/accounts';
import type {CashDraft} from './useCashForm';

interface Props {
  form: CashDraft['form'];
  name: 'fromAccountId' | 'toAccountId';
  label: string;
  error?: string;
  onPick?: () => void;
}

export function AccountField(props: Props) {
  const chosenId = useWatch({control: props.form.control, name: props.name});
  const options = useAccounts()
    .filter(account => isInUse(account) || account.id === chosenId)
    .map(({id, name}) => ({value: id, label: name}));
  return <ChoiceField {...props} options={options} />;
}
