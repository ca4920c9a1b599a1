import {codeRules} from '@steelyard/ledger';
import {useLanguage} from '../../locales';
import {toApiError, useSessionActions} from '../../store/hooks';

/** Has a code mailed, unless one just was. Gives the seconds until another may be asked for. */
export function useSendCode(): (email: string) => Promise<number> {
  const language = useLanguage();
  const {requestCode} = useSessionActions();
  return async email => {
    try {
      await requestCode({email, language});
      return codeRules.resendSeconds;
    } catch (error) {
      // Under any other limit, no code is on its way.
      const {problem, retryAfterS} = toApiError(error);
      if (problem?.windowSeconds !== codeRules.resendSeconds || !retryAfterS) {
        throw error;
      }
      return retryAfterS;
    }
  };
}
