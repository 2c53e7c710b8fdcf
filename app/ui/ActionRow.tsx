import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ActionRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The last row of a card, with an action on the whole card such as "Show more". */
export function ActionRow({
  label,
  icon,
  onPress,
}: ActionRowProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} color="accentText" />
      <AppText variant="bodyStrong" color="accentText" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: {flex: 1},
});
