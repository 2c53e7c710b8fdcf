import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import type {IconName} from '../../ui/Icon';
import {IconTile} from '../../ui/IconTile';
import {Touchable} from '../../ui/Touchable';
import {useGridCellStyle} from './useGridCellStyle';

interface StatTileProps {
  icon: IconName;
  label: string;
  value: string;
  detail?: string;
  onPress: () => void;
}

export function StatTile({
  icon,
  label,
  value,
  detail,
  onPress,
}: StatTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, useGridCellStyle()]}>
      <View style={styles.figure}>
        <IconTile icon={icon} size={32} />
        <AppText variant="heading" style={styles.value}>
          {value}
        </AppText>
      </View>
      <AppText variant="captionStrong">{label}</AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    padding: 14,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: SPACING.sm,
  },
  value: {flex: 1},
}));
