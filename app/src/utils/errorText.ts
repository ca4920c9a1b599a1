import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {toApiError} from '../store/hooks';

/** Turns anything that was thrown into a sentence in the user's language. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error => {
      const {code, fields, retryAfterS} = toApiError(error);
      if (fields[0]) {
        return t(`reasons.${fields[0].reason}`);
      }
      if (code === 'too_many_requests' && retryAfterS) {
        return retryAfterS < 120
          ? t('common.waitSeconds', {seconds: retryAfterS})
          : t('common.waitMinutes', {minutes: Math.ceil(retryAfterS / 60)});
      }
      return t(`errors.${code}`);
    },
    [t],
  );
}
