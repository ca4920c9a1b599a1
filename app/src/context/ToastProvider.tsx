import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {
  palettes,
  radius,
  size,
  space,
  themedStyles,
  type Colors,
} from '../theme';

interface ToastOptions {
  undo?: () => void;
}

const ToastContext = createContext<
  (message: string, options?: ToastOptions) => void
>(() => {});

export const useToast = () => useContext(ToastContext);

const shownMs = 3000;
const shownWithUndoMs = 8000;
/** Above the tab bar and a round button, so that the next tap is never covered. */
const liftPx = 148;

export function ToastProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions & {message: string}>();
  const show = useCallback((message: string, options?: ToastOptions) => {
    setToast({message, ...options});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(undefined),
        toast.undo ? shownWithUndoMs : shownMs,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  const undo = () => {
    setToast(undefined);
    toast?.undo?.();
  };

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.place, {bottom: bottom + liftPx}]}>
        {toast && (
          <View style={[styles.toast, !toast.undo && styles.untouchable]}>
            <Text style={styles.message}>{toast.message}</Text>
            {toast.undo && (
              <Touchable onPress={undo}>
                <Text bold align="right" style={styles.undo}>
                  {t('common.undo')}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
}

/** In the other theme's colours, to stand out from the cards under it. */
const opposite = (colors: Colors) =>
  colors === palettes.dark ? palettes.light : palettes.dark;

const useStyles = themedStyles(colors => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.lg,
    minHeight: size.target,
    maxWidth: size.dialog,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: opposite(colors).mutedTint,
  },
  untouchable: {pointerEvents: 'none'},
  message: {
    flexShrink: 1,
    paddingVertical: space.sm,
    color: opposite(colors).text,
  },
  undo: {color: opposite(colors).accent},
}));
