import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';

interface TabTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large title of a tab. `trailing` wraps under it, at full width, when both do not fit. */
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
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  // On a shared line, the much larger factor gives the free space to the texts.
  texts: {flexGrow: 1000, maxWidth: '100%'},
  trailing: {flexGrow: 1, maxWidth: '100%'},
});
