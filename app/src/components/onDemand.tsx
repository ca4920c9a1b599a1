import {
  useEffect,
  useState,
  type ComponentType,
  type PropsWithChildren,
  Fragment,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Empty, Loading} from './states';

/**
 * A component whose script is fetched when it is first shown. Unlike `React.lazy`
 * it can try again after a failed fetch, and once preloaded it shows at once.
 */
export function onDemand<Props extends object>(
  load: () => Promise<{default: ComponentType<Props>}>,
  Frame: ComponentType<PropsWithChildren> = Fragment,
) {
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => (loaded ??= (await load()).default);

  function OnDemand(props: Props) {
    const {t} = useTranslation();
    const [{Shown, failed}, setOutcome] = useState({
      Shown: loaded,
      failed: false,
    });
    useEffect(() => {
      if (!Shown && !failed) {
        preload().then(
          component => setOutcome({Shown: component, failed: false}),
          () => setOutcome({Shown, failed: true}),
        );
      }
    }, [Shown, failed]);

    if (Shown) {
      return <Shown {...props} />;
    }
    return (
      <Frame>
        {failed ? (
          <Empty
            icon="cloud-off-outline"
            title={t('common.notLoaded')}
            message={t('errors.offline')}
            action={{
              label: t('common.retry'),
              onPress: () => setOutcome({Shown, failed: false}),
            }}
          />
        ) : (
          <Loading />
        )}
      </Frame>
    );
  }
  return Object.assign(OnDemand, {preload});
}
