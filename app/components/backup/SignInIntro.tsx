import type {ReactElement} from 'react';
import {View} from 'react-native';

import {isRightToLeft} from '../../domain/locales';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {useLocale} from '../../providers/LocaleProvider';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Card} from '../../ui/Card';
import {Icon, type IconName} from '../../ui/Icon';
import type {MapFrame} from '../map/mapFrame';
import {StaticMap} from '../map/StaticMap';
import {useMarks} from '../marks/useMarks';

const WORLD_FRAME: MapFrame = {kind: 'world'};

interface SignInIntroProps {
  icon: IconName;
  heading: string;
  message: string;
}

/** The top of both sign-in screens, under the user's own map. */
export function SignInIntro({
  icon,
  heading,
  message,
}: SignInIntroProps): ReactElement {
  const styles = useStyles();
  const countryMarks = useMarks('country');
  // With large text, the map would push the field and its error out of view.
  const isMapShown = !useIsTextLarge();
  // The map is never mirrored, and its left corner has no land for the badge to cover.
  const isMirrored = isRightToLeft(useLocale());
  return (
    <View style={styles.container}>
      {isMapShown && (
        <Card style={styles.mapCard}>
          <StaticMap frame={WORLD_FRAME} countryStatuses={countryMarks} />
          <View
            style={[styles.badge, isMirrored ? styles.atEnd : styles.atStart]}>
            <Icon name={icon} size={24} color="accentText" />
          </View>
        </Card>
      )}
      <AppText role="heading" variant="title">
        {heading}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {gap: SPACING.xs, paddingBottom: SPACING.xl},
  mapCard: {
    height: 156,
    borderWidth: 1,
    borderColor: colors.border,
    marginBottom: SPACING.lg,
  },
  badge: {
    position: 'absolute',
    bottom: SPACING.md,
    padding: 10,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  atStart: {start: SPACING.md},
  atEnd: {end: SPACING.md},
}));
