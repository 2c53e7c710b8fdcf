import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

interface PhotoPageProps {
  pageIndex: number;
  /** The fractional index at the viewport's centre. */
  position: SharedValue<number>;
  /** The horizontal distance to the next page, which is negative in right-to-left layout. */
  pageStride: number;
  children: ReactNode;
}

export function PhotoPage({
  pageIndex,
  position,
  pageStride,
  children,
}: PhotoPageProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (pageIndex - position.get()) * pageStride}],
  }));
  return (
    <Animated.View style={[styles.page, offsetStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {position: 'absolute', inset: 0},
});
