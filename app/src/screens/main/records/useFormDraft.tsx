import {useEffect, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorNotice,
  Notice,
  Row,
  useConfirmDiscard,
  type EntryForm,
} from '../../../components';
import {useDraftKeeping, useDrafts} from '../../../store/hooks';
import {useDates, useTask} from '../../../utils';

type Kind = 'purchase' | 'stocktake';
type Dated = {id: string; occurredAt?: string | null};

interface Props<Values extends Dated, Checked> {
  kind: Kind;
  form: EntryForm<Values, Checked>;
  onResume: () => void;
}

/** Shows only until something is typed, so that going on with the draft overwrites nothing. */
function DraftOffer<Values extends Dated, Checked>({
  kind,
  form,
  onResume,
}: Props<Values, Checked>) {
  const {t} = useTranslation();
  const dates = useDates();
  const confirmDiscard = useConfirmDiscard();
  const {drafts, drop} = useDrafts<Values>(kind);
  const {dirtyFields} = useFormState({control: form.control});
  const discarding = useTask(
    async (id: string) => (await confirmDiscard()) && drop(id),
  );
  const {id: ownId} = form.getValues();
  const draft = drafts.filter(({id}) => id !== ownId).pop();
  if (!draft || Object.keys(dirtyFields).length > 0) {
    return null;
  }
  // Its figures tell of when they were typed, and goods may have been sold since.
  const occurredAt = draft.value.occurredAt ?? draft.keptAt;
  const resume = () => {
    form.reset({...draft.value, occurredAt}, {keepDefaultValues: true});
    onResume();
  };
  return (
    <Notice
      tone="warning"
      message={t(`records.unfinished.${kind}`, {
        when: dates.moment(occurredAt),
      })}>
      <Row>
        <Button
          grow
          danger
          kind="outline"
          label={t('common.discard')}
          onPress={() => discarding.run(draft.id)}
        />
        <Button grow label={t('records.unfinished.resume')} onPress={resume} />
      </Row>
      <ErrorNotice error={discarding.error} />
    </Notice>
  );
}

/** The form still holds all that was typed, and Save reports storage that fails. */
const ignore = () => {};

/**
 * Stores a long form as it is typed, in case the phone ends the app. The form shows
 * `offer`, and hands `onDiscard` to its frame. Saving the record removes its draft.
 */
export function useFormDraft<Values extends Dated, Checked>(
  kind: Kind,
  form: EntryForm<Values, Checked>,
  isBegun: (values: Values) => boolean,
) {
  const {keep, drop} = useDraftKeeping<Values>(kind);
  const [resumed, setResumed] = useState(false);

  useEffect(() => {
    let keptText = '';
    return form.subscribe({
      formState: {values: true},
      callback({values}) {
        // As text, since the form changes its values in place.
        const text = isBegun(values) ? JSON.stringify(values) : '';
        if (text !== keptText) {
          keptText = text;
          const {id} = values;
          (text ? keep(id, JSON.parse(text)) : drop(id)).catch(ignore);
        }
      },
    });
  }, [form, isBegun, keep, drop]);

  return {
    offer: <DraftOffer {...{kind, form}} onResume={() => setResumed(true)} />,
    resumed,
    onDiscard: () => drop(form.getValues().id).catch(ignore),
  };
}
