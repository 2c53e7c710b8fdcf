import type {ReactElement, ReactNode} from 'react';
import {Modal, ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsTextLarge} from '../hooks/useIsTextLarge';
import {createThemedStyles} from '../styles/createThemedStyles';
import {FIXED_COLORS, RADIUS, SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. It covers snackbars, and iOS shows one dialog at a time. */
export function Dialog({
  title,
  message,
  icon,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isMotionReduced = useReducedMotion();
  // An open dialog can change from progress to a question, which moves no screen reader focus.
  useAnnouncement(title);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <View style={styles.scrim}>
        <View
          role="alertdialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              {icon && !isTextLarge && <IconTile icon={icon} size={56} />}
              <AppText
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={1.5}
                isCentered>
                {title}
              </AppText>
              {Boolean(message) && (
                <AppText color="textMuted" isCentered>
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: FIXED_COLORS.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  content: {gap: SPACING.sm, padding: SPACING.xl},
  heading: {alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md},
}));
