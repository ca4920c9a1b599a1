import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {radius, space, tintOf, useColors} from '../theme';
import {useErrorText} from '../utils/errorText';
import {Button, type Action} from './buttons';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export function Loading() {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={useColors().primary}
      aria-label={t('common.loading')}
      style={styles.loading}
    />
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action | false;
}

export function Empty({icon, title, message, action}: EmptyProps) {
  return (
    <Card>
      <View style={styles.empty}>
        <Icon name={icon} size={48} />
        <Text bold size="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
        {action && <Button {...action} />}
      </View>
    </Card>
  );
}

export function Failed({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return (
    <View role="alert">
      <Empty
        icon="alert-circle-outline"
        title={t('common.notLoaded')}
        message={errorText(error)}
        action={onRetry && {label: t('common.retry'), onPress: onRetry}}
      />
    </View>
  );
}

export function NoPermission() {
  const {t} = useTranslation();
  return (
    <Empty
      icon="lock-outline"
      title={t('common.noPermission')}
      message={t('common.askOwner')}
    />
  );
}

interface LoadedProps<Data> {
  data: Data | null | undefined;
  error?: unknown;
  refresh?: () => unknown;
  children: (data: Data) => ReactNode;
}

/** Shows what was read, and until then that it is loading or why it failed. */
export function Loaded<Data>({
  data,
  error,
  refresh,
  children,
}: LoadedProps<Data>) {
  if (data !== undefined && data !== null) {
    return children(data);
  }
  return error ? <Failed error={error} onRetry={refresh} /> : <Loading />;
}

const noticeIcons = {
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof noticeIcons;
  /** Buttons or a switch, under the message. */
  children?: ReactNode;
}

export function Notice({message, tone = 'accent', children}: NoticeProps) {
  const colors = useColors();
  return (
    <View
      role={tone === 'error' ? 'alert' : 'note'}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: colors[tintOf[tone]]}]}>
      <View style={styles.noticeLine}>
        <Icon name={noticeIcons[tone]} color={tone} size={20} />
        <Text size="small" tone={tone} style={styles.noticeText}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Says why something failed; shows nothing while there is no error. */
export function ErrorNotice({error}: {error: unknown}) {
  const errorText = useErrorText();
  return error ? <Notice tone="error" message={errorText(error)} /> : null;
}

const styles = StyleSheet.create({
  loading: {margin: space.xl},
  empty: {alignItems: 'center', gap: space.md, paddingVertical: space.lg},
  notice: {padding: space.md, gap: space.sm, borderRadius: radius.control},
  noticeLine: {flexDirection: 'row', gap: space.sm},
  noticeText: {flex: 1},
});
