import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {IconButton} from '../../ui/IconButton';

const ZOOM_FACTOR = 2;

interface MapButtonsProps {
  isHorizontal: boolean;
  onZoom: (factor: number) => void;
  onShowWorld: () => void;
  onOpenChecklist: () => void;
}

/** The zoom buttons are the one-finger alternative to a pinch. */
export function MapButtons({
  isHorizontal,
  onZoom,
  onShowWorld,
  onOpenChecklist,
}: MapButtonsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.buttons, isHorizontal && styles.horizontal]}>
      <View style={[styles.group, isHorizontal && styles.horizontal]}>
        <IconButton
          icon="plus"
          label={t('map.zoomIn')}
          onPress={() => onZoom(ZOOM_FACTOR)}
        />
        <IconButton
          icon="minus"
          label={t('map.zoomOut')}
          onPress={() => onZoom(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon="earth"
          label={t('map.showWorld')}
          onPress={onShowWorld}
        />
      </View>
      <IconButton
        icon="format-list-checks"
        variant="floating"
        label={t('map.checklist.title')}
        onPress={onOpenChecklist}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  horizontal: {flexDirection: 'row'},
  buttons: {
    alignSelf: 'flex-end',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
  },
  group: {
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
