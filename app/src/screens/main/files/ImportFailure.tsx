import {fileFaults, importLimits} from '@steelyard/ledger';
import {useTranslation} from 'react-i18next';
import {ErrorNotice, Notice} from '../../../components';
import {toApiError} from '../../../store/hooks';
import {keysOf} from '../../../utils';

/** Says what is wrong with a file as a whole. */
export function ImportFailure({error}: {error: unknown}) {
  const {t} = useTranslation();
  const {code, problem} = toApiError(error);
  if (code === 'too_large') {
    const most = {
      rows: importLimits.rows,
      megabytes: importLimits.bytes / 1024 ** 2,
    };
    return <Notice tone="error" message={t('files.import.tooLarge', most)} />;
  }
  const fileFault = keysOf(fileFaults).find(key => key === problem?.fileFault);
  if (!fileFault) {
    return <ErrorNotice error={error} />;
  }
  const fault = t(`files.import.fileFaults.${fileFault}`);
  const at = problem?.at;
  return (
    <Notice
      tone="error"
      message={
        typeof at === 'string' ? t('files.import.at', {fault, at}) : fault
      }
    />
  );
}
