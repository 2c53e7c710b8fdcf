import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface SheetContainerProps {
  children?: ReactNode;
}

/** Keeps VoiceOver inside the sheet. `aria-modal` hides siblings, and this view is the navigator's sibling. */
export function SheetContainer({children}: SheetContainerProps): ReactElement {
  return (
    <View aria-modal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
});
