import type {Local, Truckload} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Fact,
  Failed,
  Loading,
  Notice,
  useShortList,
} from '../../../../components';
import {
  skip,
  useLookup,
  useLots,
  useRead,
  useSyncState,
} from '../../../../store/hooks';
import {quantityText} from '../../../../utils';
import {goodsOf} from '../../contacts/accountOfSales/sections';

/** What became of each product. Without the server, the device still knows what is left. */
export function TruckloadGoods({id, sync}: Local<Truckload>) {
  const {t} = useTranslation();
  const products = useLookup('products');
  const {pending} = useSyncState();
  const {data, error, loading, refresh} = useRead(
    'readTruckloadGoods',
    sync ? skip : {params: {id}},
  );
  const lots = useLots().filter(lot => lot.truckloadId === id);
  const isBehind =
    pending > 0 &&
    lots.some(
      lot =>
        lot.qty !==
        data?.goods.find(each => each.productId === lot.productId)?.left?.qty,
    );
  const fromServer = data && !isBehind && goodsOf(data, t);
  const left = lots.flatMap(({productId, qty}) => {
    const product = products.get(productId);
    const value = product && quantityText(qty, product.unit, t);
    return value
      ? {
          id: productId,
          title: product.name,
          rows: [{label: t('contacts.account.left'), value}],
        }
      : [];
  });
  const {shown, more} = useShortList(fromServer || left, 10);

  if (loading) {
    return <Loading />;
  }
  return (
    <>
      {shown.map(({id: productId, title, rows}) => (
        <Card key={productId} title={title}>
          {rows.map(row => (
            <Fact key={row.label} {...row} />
          ))}
        </Card>
      ))}
      {more}
      {error && error.code !== 'offline' ? (
        <Failed error={error} onRetry={refresh} />
      ) : (
        !fromServer && <Notice message={t('purchasing.truckloads.offline')} />
      )}
    </>
  );
}
