import {useScrollToTop} from '@react-navigation/native';
import {useImperativeHandle, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

/**
 * Calls `scrollToTop` on a press of the caller's tab while it is selected.
 * Given a list's own ref, `useScrollToTop` would animate even with Reduce Motion.
 */
export function useTabScrollToTop(
  scrollToTop: (isAnimated: boolean) => void,
): void {
  const isMotionReduced = useReducedMotion();
  const scrollableRef = useRef<{scrollToTop(): void}>(null);
  useImperativeHandle(scrollableRef, () => ({
    scrollToTop: () => scrollToTop(!isMotionReduced),
  }));
  useScrollToTop(scrollableRef);
}
