import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';

interface TabTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large title of a tab. `trailing` wraps under it when both do not fit. */
export function TabTitle({
  title,
  subtitle,
  trailing,
}: TabTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  texts: {maxWidth: '100%'},
});
