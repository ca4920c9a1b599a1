import {useTranslation} from 'react-i18next';
import {Group, ListRow, Notice} from '../../../components';
import {useNav} from '../../../navigation';
import {
  useAccounts,
  useCan,
  useContacts,
  useLookup,
} from '../../../store/hooks';
import {useCanAddContact} from '../contacts/rights';

/** Guides a new stall until its first goods move, since it may never need more than Cash and walk-ins. */
export function FirstSteps() {
  const {t} = useTranslation();
  const navigation = useNav();
  const can = useCan();
  const canAddContact = useCanAddContact();
  const hasProduct = useLookup('products').size > 0;
  const hasCustomer = useContacts('customer').length > 0;
  const hasAccount = useAccounts().length > 1;
  const hasTraded = useLookup('lots').size > 0;
  if (hasTraded) {
    return null;
  }

  const steps = (
    [
      {
        name: 'product',
        icon: 'carrot',
        done: hasProduct,
        allowed: can('products.write'),
        open: () => navigation.navigate('ProductForm'),
      },
      {
        name: 'customer',
        icon: 'account-plus-outline',
        done: hasCustomer,
        allowed: canAddContact('customer'),
        open: () => navigation.navigate('ContactForm', {kind: 'customer'}),
      },
      {
        name: 'account',
        icon: 'bank-plus',
        done: hasAccount,
        allowed: can('accounts.manage'),
        open: () => navigation.navigate('FundAccountForm'),
      },
    ] as const
  ).filter(step => step.allowed);

  if (steps.every(step => step.done)) {
    return hasProduct ? null : <Notice message={t('home.notSetUp')} />;
  }
  return (
    <Group title={t('home.firstSteps')}>
      {steps.map(({name, icon, done, open}) => (
        <ListRow
          key={name}
          icon={done ? 'check-circle' : icon}
          tone={done ? 'success' : undefined}
          title={t(`home.steps.${name}`)}
          subtitle={done ? t('home.stepDone') : t(`home.stepHints.${name}`)}
          chevron
          onPress={open}
        />
      ))}
    </Group>
  );
}
