import type {Opening} from '@steelyard/ledger';
import {useAccount, useContact, useProduct} from '../../../store/hooks';

/** Whose opening balance it is: a contact's, an account's or a product's. */
export function useOpeningSubject(
  named: Partial<Pick<Opening, 'contactId' | 'accountId' | 'productId'>>,
) {
  const contact = useContact(named.contactId);
  const account = useAccount(named.accountId);
  const product = useProduct(named.productId);
  return {
    name: (contact ?? account ?? product)?.name,
    kind: contact?.kind ?? (product ? 'product' : 'account'),
    unit: product?.unit,
  } as const;
}
