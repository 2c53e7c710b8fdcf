import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {SPACING} from '../styles/tokens';

interface ChipRowProps {
  children: ReactNode;
}

/** Scrolls chips sideways from edge to edge, so its parent has no horizontal padding. */
export function ChipRow({children}: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  content: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
