import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {useRequiredContext} from './useRequiredContext';

const SetSheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

interface SheetProviderProps {
  children: ReactNode;
}

/**
 * Hosts the bottom sheets, and hides `children` from a screen reader while one is open.
 * `aria-modal` on the sheet has no effect on TalkBack, and would hide the snackbar from VoiceOver.
 */
export function SheetProvider({children}: SheetProviderProps): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        {/* Without `collapsable`, a change of `aria-hidden` would reparent the native screens. */}
        <View
          aria-hidden={sheetCount > 0}
          collapsable={false}
          style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Counts the caller as an open sheet while it is mounted. */
export function useRegisterSheet(): void {
  const setSheetCount = useRequiredContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
