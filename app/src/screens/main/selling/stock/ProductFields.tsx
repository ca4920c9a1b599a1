import {productRequest, type RequestOf} from '@steelyard/ledger';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ChoiceField,
  MoneyField,
  Notice,
  TextField,
  useEntryForm,
} from '../../../../components';
import {useLots, useProducts, useStall} from '../../../../store/hooks';
import {hasKeyboard, plain} from '../../../../utils';

export const useProductForm = (given: Partial<RequestOf<'product'>>) =>
  useEntryForm(productRequest, {
    name: '',
    unit: useStall().units[0],
    defaultPriceCents: 0,
    ...given,
  });

export function ProductFields({
  form,
}: {
  form: ReturnType<typeof useProductForm>;
}) {
  const {t} = useTranslation();
  const {units} = useStall();
  const products = useProducts();
  const [id, name, unit] = useWatch({
    control: form.control,
    name: ['id', 'name', 'unit'],
  });
  // A product keeps a unit that the stall no longer offers.
  const offered = new Set([
    ...units,
    form.formState.defaultValues?.unit ?? unit,
  ]);
  const hasMoved = useLots().some(
    lot => lot.productId === id && lot.qty !== '0',
  );
  const typed = plain(name);
  const twin = products.find(
    other =>
      other.id !== id && other.unit === unit && plain(other.name) === typed,
  );
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        autoFocus={hasKeyboard}
      />
      {twin && (
        <Notice
          tone="warning"
          message={t(
            twin.archived
              ? 'stock.products.twinArchived'
              : 'stock.products.twin',
          )}
        />
      )}
      <ChoiceField
        form={form}
        name="unit"
        label={t('terms.unit')}
        hint={t('reasons.unit_fixed')}
        disabled={hasMoved}
        options={[...offered].map(value => ({
          value,
          label: t(`units.${value}`),
        }))}
      />
      <MoneyField
        form={form}
        name="defaultPriceCents"
        label={t('stock.products.defaultPrice')}
        placeholder="0.00"
        suffix={t('stock.perUnit', {unit: t(`units.${unit}`)})}
        whenEmpty={0}
      />
    </>
  );
}
