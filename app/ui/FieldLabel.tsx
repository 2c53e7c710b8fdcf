import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';

interface FieldLabelProps {
  label: string;
  /** Muted text at the end, such as a length counter. */
  detail?: string;
}

export function FieldLabel({label, detail}: FieldLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    paddingHorizontal: 2,
  },
  label: {flex: 1},
});
