import {useTranslation} from 'react-i18next';
import {FormDialog} from '../../../../components';
import {useSave} from '../../../../store/hooks';
import {ProductFields, useProductForm} from './ProductFields';

interface Props {
  /** What was typed into the picker. */
  name?: string;
  onAdded: (id: string) => void;
  onClose: () => void;
}

/** Adds a product without leaving the form that needs it. */
export function ProductDialog({name = '', onAdded, onClose}: Props) {
  const {t} = useTranslation();
  const {save} = useSave();
  const form = useProductForm({name});
  return (
    <FormDialog
      title={t('stock.products.add')}
      form={form}
      onClose={onClose}
      onSave={async request => {
        await save('product', request);
        onAdded(request.id);
      }}>
      <ProductFields form={form} />
    </FormDialog>
  );
}
