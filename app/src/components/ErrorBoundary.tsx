import {
  Component,
  Fragment,
  type ComponentType,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {reportError} from '../services/crash';
import {space, themedStyles} from '../theme';
import {Empty} from './states';

function Crashed({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <View role="alert" style={useStyles().page}>
      <Empty
        icon="alert-circle-outline"
        title={t('common.crashed')}
        message={t('common.crashedHint')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<
  PropsWithChildren<{Frame?: ComponentType<PropsWithChildren>}>,
  {crashed: boolean}
> {
  override state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  override componentDidCatch(error: Error) {
    reportError(error);
  }

  override render() {
    const {Frame = Fragment, children} = this.props;
    return this.state.crashed ? (
      <Frame>
        <Crashed onRetry={() => this.setState({crashed: false})} />
      </Frame>
    ) : (
      children
    );
  }
}

const useStyles = themedStyles(colors => ({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.page,
  },
}));
