import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {useIsTextLarge} from '../hooks/useIsTextLarge';
import {useTheme} from '../providers/ThemeProvider';
import {createThemedStyles} from '../styles/createThemedStyles';
import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Replaces the icon, and is cropped to a circle. */
  illustration?: ReactNode;
  /** The buttons that lead to a first action. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls if large text makes it taller. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const {isDark} = useTheme();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      {illustration ? (
        <View
          aria-hidden
          style={[
            styles.illustration,
            isTextLarge && styles.compact,
            isDark && styles.outlined,
          ]}>
          {illustration}
        </View>
      ) : (
        icon && <IconTile icon={icon} size={72} />
      )}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    paddingBottom: 64,
  },
  illustration: {width: 184, height: 184, overflow: 'hidden', borderRadius: 92},
  // Leaves room for the first action under large text.
  compact: {width: 112, height: 112},
  // A dark theme's ocean matches the background.
  outlined: {borderWidth: 1, borderColor: colors.border},
  title: {marginTop: SPACING.xl},
  message: {maxWidth: 300, marginTop: SPACING.sm},
  actions: {maxWidth: '100%', gap: SPACING.xs, marginTop: 20},
}));
