import {BottomSheetModal} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../styles/tokens';
import {ClearSheetBackdrop} from './ClearSheetBackdrop';
import {SheetBackdrop} from './SheetBackdrop';
import {SheetBackground} from './SheetBackground';
import {SheetContainer} from './SheetContainer';
import {SheetHandle} from './SheetHandle';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetFrameProps {
  isFullHeight: boolean;
  hasClearBackdrop?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Presents a bottom sheet while it is mounted. `Sheet` and `ListSheet` supply its content. */
export function SheetFrame({
  isFullHeight,
  hasClearBackdrop,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const {top} = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const requestClose = useEffectEvent(onClose);

  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount.
    if (sheetRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      // The default is a slider with an English label, which Android exposes even without `accessible`.
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={top + SPACING.lg}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableContentPanningGesture={!isFullHeight}
      handleComponent={SheetHandle}
      backdropComponent={hasClearBackdrop ? ClearSheetBackdrop : SheetBackdrop}
      containerComponent={SheetContainer}
      backgroundComponent={SheetBackground}
      onDismiss={handleDismiss}>
      {children}
    </BottomSheetModal>
  );
}
