import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import type {IconName} from '../../ui/Icon';
import {IconTile} from '../../ui/IconTile';
import {Touchable} from '../../ui/Touchable';
import {useGridCellStyle, useIsSingleColumn} from './useGridCellStyle';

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
  const isSingleColumn = useIsSingleColumn();
  const isTextLarge = useIsTextLarge();
  const isInline = isSingleColumn && !isTextLarge;
  const labels = (
    <>
      <AppText variant="captionStrong">{label}</AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      )}
    </>
  );

  return (
    <Touchable
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, useGridCellStyle()]}>
      <View style={[styles.figure, !isInline && styles.stackedFigure]}>
        <IconTile icon={icon} size={32} />
        {isInline && <View style={styles.fill}>{labels}</View>}
        <AppText variant="heading" style={!isInline && styles.fill}>
          {value}
        </AppText>
      </View>
      {!isInline && labels}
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
  figure: {flexDirection: 'row', alignItems: 'center', gap: 10},
  stackedFigure: {marginBottom: SPACING.sm},
  fill: {flex: 1},
}));
