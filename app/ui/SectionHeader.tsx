import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the end, such as "2 of 50". */
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  detail,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="captionStrong" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: 20,
    paddingBottom: SPACING.sm,
    paddingHorizontal: 2,
  },
  // `detail` wraps under the title when both do not fit.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  title: {flexGrow: 1, maxWidth: '100%'},
});
