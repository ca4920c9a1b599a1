import {useMemo} from 'react';
import {useLanguage} from '../../../../locales';
import {useLots, useProducts} from '../../../../store/hooks';
import {lotRowsOf, type LotRow} from './lotRows';

export function useProductsByName() {
  const products = useProducts();
  const language = useLanguage();
  return useMemo(() => {
    const {compare} = new Intl.Collator(language);
    return [...products].sort((a, b) => compare(a.name, b.name));
  }, [products, language]);
}

export function useLotRows(): LotRow[] {
  const products = useProductsByName();
  const lots = useLots();
  return useMemo(() => lotRowsOf(products, lots), [products, lots]);
}
