import type {Product} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorNotice,
  Failed,
  FormScreen,
  Notice,
  Screen,
} from '../../../../components';
import type {RouteProps} from '../../../../navigation';
import {
  ApiError,
  useCall,
  useProduct,
  useRefused,
  useSave,
} from '../../../../store/hooks';
import {useArchive} from '../../contacts/useArchive';
import {useOpeningOffer} from '../../records/useOpeningOffer';
import {SyncMark} from '../../sync';
import {ProductFields, useProductForm} from './ProductFields';
import type {ProductFormParams} from './screens';

const Archiving = (product: Product) => (
  <Button kind="outline" {...useArchive(product, 'updateProduct')} />
);

function ProductForm({id, name = '', correctId}: ProductFormParams) {
  const {t} = useTranslation();
  const call = useCall();
  const {save} = useSave();
  const product = useProduct(id ?? correctId);
  const refused = useRefused('product', product?.id);
  const existing = refused ? undefined : product;
  const form = useProductForm(product ?? {name});
  const opening = useOpeningOffer('productId', existing?.id);
  return (
    <FormScreen
      title={t(product ? 'stock.products.edit' : 'stock.products.add')}
      form={form}
      onSave={async request => {
        await (existing
          ? call('updateProduct', {params: {id: existing.id}, body: request})
          : save('product', request));
        opening.leave(request.id);
      }}>
      <ErrorNotice error={refused?.error} />
      {existing?.archived && (
        <Notice message={t('stock.products.archivedHint')} />
      )}
      <SyncMark sync={product?.sync}>
        <Card>
          <ProductFields form={form} />
        </Card>
      </SyncMark>
      {opening.row}
      {existing && <Archiving {...existing} />}
    </FormScreen>
  );
}

export default function ProductFormScreen({
  route: {params = {}},
}: RouteProps<'ProductForm'>) {
  const {t} = useTranslation();
  return !useProduct(params.id) && params.id ? (
    <Screen title={t('terms.product')}>
      <Failed error={new ApiError('not_found')} />
    </Screen>
  ) : (
    <ProductForm {...params} />
  );
}
