import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import type {IconName} from '../../ui/Icon';
import {IconTile} from '../../ui/IconTile';

interface SignInIntroProps {
  icon: IconName;
  heading: string;
  message: string;
}

export function SignInIntro({
  icon,
  heading,
  message,
}: SignInIntroProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={64} />
      <AppText role="heading" variant="title" style={styles.heading}>
        {heading}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  heading: {marginTop: SPACING.md},
});
