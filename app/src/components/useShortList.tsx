import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './buttons';

const leastStep = 30;

/** The first few of a list that shares a page with other things, and a button for more. */
export function useShortList<Item>(items: readonly Item[], first: number) {
  const {t} = useTranslation();
  const [extra, setExtra] = useState(0);
  const shown = items.slice(0, first + extra);
  const hidden = items.length - shown.length;
  return {
    shown,
    more: hidden > 0 && (
      <Button
        kind="clear"
        label={t('common.showMore', {number: hidden})}
        onPress={() => setExtra(extra + Math.max(first, leastStep))}
      />
    ),
  };
}
