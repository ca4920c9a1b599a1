import {useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Row} from '../buttons';
import {Dialog, type DialogProps} from '../Dialog';
import {Screen, type ScreenProps} from '../Screen';
import {Notice} from '../states';
import {useDiscardGuard} from './discard';
import type {EntryForm} from './useEntryForm';
import {SubmitContext} from './useField';
import {useSubmit} from './useSubmit';

interface FormProps<Values extends FieldValues, Checked> {
  form: EntryForm<Values, Checked>;
  /** Is given the checked values. If it rejects, the form stays and says why. */
  onSave: (values: Checked) => unknown;
  saveLabel?: string;
  danger?: boolean;
  /** Turn off where nothing typed can be lost. */
  askToDiscard?: boolean;
  /** Above Save, such as a total. */
  footer?: ReactNode;
}

type SaveBarProps = Pick<
  FormProps<FieldValues, unknown>,
  'footer' | 'saveLabel' | 'danger'
> &
  Pick<ReturnType<typeof useSubmit>, 'failure' | 'busy' | 'submit'>;

function SaveBar({
  failure,
  footer,
  saveLabel,
  danger,
  busy,
  submit,
}: SaveBarProps) {
  const {t} = useTranslation();
  return (
    <>
      {failure && <Notice tone="error" message={failure} />}
      {footer}
      <Button
        label={saveLabel ?? t('common.save')}
        danger={danger}
        busy={busy}
        onPress={submit}
      />
    </>
  );
}

/** A page with a Save bar. Its `onSave` also leaves the page, or renews the form. */
export function FormScreen<Values extends FieldValues, Checked>({
  form,
  onSave,
  saveLabel,
  danger,
  askToDiscard = true,
  footer,
  onDiscard,
  ...screen
}: FormProps<Values, Checked> & ScreenProps & {onDiscard?: () => void}) {
  const {submit, busy, saving, changed, failure} = useSubmit(form, onSave);
  useDiscardGuard(askToDiscard && changed, saving, onDiscard);
  return (
    <SubmitContext value={submit}>
      <Screen
        {...screen}
        footer={
          <SaveBar {...{failure, footer, saveLabel, danger, busy, submit}} />
        }
      />
    </SubmitContext>
  );
}

/** A short form in a dialog, which closes once it is saved. */
export function FormDialog<Values extends FieldValues, Checked>({
  form,
  onSave,
  saveLabel,
  danger,
  askToDiscard = true,
  footer,
  onClose,
  ...dialog
}: FormProps<Values, Checked> & DialogProps) {
  const {t} = useTranslation();
  const {submit, busy, changed, failure} = useSubmit(form, async values => {
    await onSave(values);
    onClose();
  });
  // Asked in place, so that what would be lost stays in sight.
  const [asking, setAsking] = useState(false);
  const question = (
    <>
      <Notice tone="warning" message={t('common.discardMessage')} />
      <Row>
        <Button
          grow
          kind="outline"
          label={t('common.keepEditing')}
          onPress={() => setAsking(false)}
        />
        <Button grow danger label={t('common.discard')} onPress={onClose} />
      </Row>
    </>
  );
  const saveBar = (
    <SaveBar {...{failure, footer, saveLabel, danger, busy, submit}} />
  );
  return (
    <SubmitContext value={submit}>
      <Dialog
        {...dialog}
        onClose={askToDiscard && changed ? () => setAsking(true) : onClose}
        footer={asking ? question : saveBar}
      />
    </SubmitContext>
  );
}
