import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Row} from '../components/buttons';
import {Dialog} from '../components/Dialog';
import {Text} from '../components/Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}
type Asked = Question & {resolve: (yes: boolean) => void};

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(
  async () => false,
);

/** Asks in our own dialog, since `Alert.alert` does nothing in a browser. */
export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const [asked, setAsked] = useState<Asked>();
  const confirm = useCallback(
    (question: Question) =>
      new Promise<boolean>(resolve => setAsked({...question, resolve})),
    [],
  );
  const answer = (yes: boolean) => () => {
    setAsked(undefined);
    asked?.resolve(yes);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog
          title={asked.title}
          onClose={answer(false)}
          footer={
            <Row>
              <Button
                grow
                kind="outline"
                label={asked.cancelLabel ?? t('common.cancel')}
                onPress={answer(false)}
              />
              <Button
                grow
                danger={asked.danger}
                label={asked.confirmLabel}
                onPress={answer(true)}
              />
            </Row>
          }>
          {asked.message !== undefined && <Text>{asked.message}</Text>}
        </Dialog>
      )}
    </ConfirmContext>
  );
}
