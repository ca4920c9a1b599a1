import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../context/ConfirmProvider';
import {askBeforeClosing} from '../../utils/platform';

let unsavedForms = 0;

/** Whether any tab holds a half-filled form. */
export const hasUnsavedForm = (): boolean => unsavedForms > 0;
askBeforeClosing(hasUnsavedForm);

/** While `unsaved`, switching stall or closing the browser's tab asks first. */
export function useUnsavedForm(unsaved: boolean): void {
  useEffect(() => {
    if (unsaved) {
      unsavedForms += 1;
      return () => {
        unsavedForms -= 1;
      };
    }
  }, [unsaved]);
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    });
}

/** Asks before the screen is left while `unsaved`, unless `saving` says that Save is what leaves it. */
export function useDiscardGuard(
  unsaved: boolean,
  saving?: RefObject<boolean>,
  onDiscard?: () => void,
): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(unsaved, async ({data}) => {
    if (saving?.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
  useUnsavedForm(unsaved);
}
