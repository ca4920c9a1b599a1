import {codeRules} from '@steelyard/ledger';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CountdownCircleTimer,
  type ColorHex,
} from 'react-native-countdown-circle-timer';
import {OtpInput, type OtpInputRef} from 'react-native-otp-entry';
import {Button, ErrorNotice, Labelled, Row, Text} from '../../components';
import {toApiError, useSessionActions} from '../../store/hooks';
import {
  fontFamily,
  fontSize,
  radius,
  space,
  themedStyles,
  useColors,
} from '../../theme';
import {useTask} from '../../utils';

export interface SentCode {
  email: string;
  resendAtMs: number;
}

interface Props {
  sent: SentCode;
  resending: boolean;
  onResend: () => void;
}

/** The six boxes, which sign in as the last is filled, and the wait for another code. */
export default function CodeStep({
  sent: {email, resendAtMs},
  resending,
  onResend,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {signIn} = useSessionActions();
  const boxes = useRef<OtpInputRef>(null);
  const [typed, setTyped] = useState('');
  const [waitS, setWaitS] = useState(() => (resendAtMs - Date.now()) / 1000);

  const {run, busy, error} = useTask(async (code: string) => {
    try {
      await signIn({email, code});
    } catch (failure) {
      if (toApiError(failure).code === 'code_wrong') {
        boxes.current?.setValue('');
      }
      throw failure;
    }
  });

  return (
    <>
      <Labelled
        label={t('auth.code')}
        hint={t('auth.codeSent', {email, minutes: codeRules.lifeMinutes})}>
        <OtpInput
          ref={boxes}
          type="numeric"
          numberOfDigits={codeRules.digits}
          focusColor={colors.primary}
          hideStick
          onTextChange={setTyped}
          onFilled={run}
          textInputProps={{'aria-label': t('auth.code')}}
          theme={{
            containerStyle: styles.boxes,
            pinCodeContainerStyle: styles.box,
            focusedPinCodeContainerStyle: styles.focused,
            pinCodeTextStyle: styles.digit,
          }}
        />
      </Labelled>
      <ErrorNotice error={error} />
      <Button
        label={t('auth.signIn')}
        busy={busy}
        disabled={typed.length < codeRules.digits}
        onPress={() => run(typed)}
      />
      <Row style={styles.resend}>
        {waitS > 0 && (
          <CountdownCircleTimer
            isPlaying
            size={36}
            strokeWidth={3}
            updateInterval={1}
            duration={codeRules.resendSeconds}
            initialRemainingTime={Math.ceil(waitS)}
            colors={colors.primary as ColorHex}
            trailColor={colors.border as ColorHex}
            onComplete={() => setWaitS(0)}>
            {({remainingTime}) => (
              <Text role="timer" size="caption" tone="muted">
                {remainingTime}
              </Text>
            )}
          </CountdownCircleTimer>
        )}
        <Button
          kind="clear"
          label={t('auth.resend')}
          disabled={waitS > 0}
          busy={resending}
          onPress={onResend}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  boxes: {gap: space.sm},
  box: {
    flex: 1,
    height: 56,
    borderRadius: radius.control,
    borderColor: colors.outline,
  },
  focused: {borderWidth: 2, backgroundColor: colors.selected},
  digit: {fontFamily, fontSize: fontSize.figure, color: colors.text},
  resend: {justifyContent: 'center', gap: 0},
}));
