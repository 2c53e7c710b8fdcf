import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MARK_STATUSES} from '../../domain/userData';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {useLayoutSize} from '../map/useLayoutSize';
import {StatusPill} from '../marks/StatusPill';

const MIN_HEIGHT_FOR_LEGEND = 160;

/** The app's name and, where the map is tall enough, its legend. */
export function WelcomeOverlay(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const hasLegend = size !== null && size.height >= MIN_HEIGHT_FOR_LEGEND;
  return (
    <View onLayout={handleLayout} style={styles.overlay}>
      <View style={[styles.plate, styles.name]}>
        <AppText variant="heading" maxFontSizeMultiplier={1}>
          {t('common.appName')}
        </AppText>
      </View>
      {hasLegend && (
        <View aria-hidden style={[styles.plate, styles.legend]}>
          {MARK_STATUSES.map(status => (
            <StatusPill key={status} status={status} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {flex: 1, justifyContent: 'space-between'},
  plate: {
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  name: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  legend: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
}));
