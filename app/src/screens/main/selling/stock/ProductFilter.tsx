import {useTranslation} from 'react-i18next';
import {PickerChip} from '../../../../components';
import {useProductsByName} from './useLotRows';

interface Props {
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** Offers archived products too, since their history stays. */
export function ProductFilter(props: Props) {
  const {t} = useTranslation();
  return (
    <PickerChip
      {...props}
      icon="food-apple-outline"
      title={t('terms.product')}
      noneLabel={t('stock.products.all')}
      items={useProductsByName()}
      describe={({unit, archived}) => ({
        value: t(archived ? 'common.archived' : `units.${unit}`),
      })}
    />
  );
}
