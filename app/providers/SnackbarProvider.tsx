import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {SPACING} from '../styles/tokens';
import {Snackbar, type SnackbarAction} from '../ui/Snackbar';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';

const VISIBILITY_TIME_MS = 6000;

/** The user of a screen reader first hears the message, and then has to find its action. */
const SCREEN_READER_VISIBILITY_TIME_MS = 30000;

const NO_ANIMATION = {type: 'timing', duration: 0} as const;

const TOAST_CONFIG: ToastConfig = {
  snackbar: ({isVisible, text1, props, hide}) =>
    isVisible && (
      <Snackbar
        message={text1 ?? ''}
        actions={props.actions}
        onDismiss={hide}
      />
    ),
};

/** Replaces the visible snackbar, and announces `message` to a screen reader. */
export function showSnackbar(
  message: string,
  actions: readonly SnackbarAction[] = [],
): void {
  Toast.show({type: 'snackbar', text1: message, props: {actions}});
  AccessibilityInfo.announceForAccessibility(message);
}

type AddInset = (height: number) => () => void;

const AddInsetContext = createContext<AddInset | null>(null);

interface SnackbarProviderProps {
  children: ReactNode;
}

export function SnackbarProvider({
  children,
}: SnackbarProviderProps): ReactElement {
  const {device} = useServices();
  const isMotionReduced = useReducedMotion();
  const safeAreaInsets = useSafeAreaInsets();
  // The toast library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const [insets, setInsets] = useState<readonly {height: number}[]>([]);
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);

  useEffect(
    () => device.addScreenReaderListener(setIsScreenReaderEnabled),
    [device],
  );

  const addInset = useCallback<AddInset>(height => {
    const inset = {height};
    setInsets(current => [...current, inset]);
    return () => setInsets(current => current.filter(other => other !== inset));
  }, []);

  const bottomInset =
    Math.max(safeAreaInsets.bottom, ...insets.map(inset => inset.height)) +
    Math.max(0, keyboardHeight - safeAreaInsets.bottom);

  return (
    <AddInsetContext value={addInset}>
      {children}
      {/* `Toast` reads its offset once per message, and this layer follows the inset. */}
      <View style={[styles.layer, {bottom: bottomInset}]}>
        <Toast
          config={TOAST_CONFIG}
          type="snackbar"
          position="bottom"
          avoidKeyboard={false}
          bottomOffset={SPACING.md}
          animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
          visibilityTime={
            isScreenReaderEnabled
              ? SCREEN_READER_VISIBILITY_TIME_MS
              : VISIBILITY_TIME_MS
          }
        />
      </View>
    </AddInsetContext>
  );
}

/** Keeps snackbars clear of the bottom `height` points of the window while the caller is mounted. */
export function useSnackbarInset(height: number): void {
  const addInset = useRequiredContext(AddInsetContext);
  useEffect(() => addInset(height), [addInset, height]);
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    // Clips the slide, so a snackbar never passes over a sheet's buttons and takes their tap.
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
