import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../../styles/createThemedStyles';
import {RADIUS} from '../../../styles/tokens';
import {TripMap} from '../TripMap';
import {TripPhotoImage} from '../TripPhotoImage';
import type {TripDetails} from '../useTripDetails';

/** The height below the status bar. */
export const HERO_HEIGHT = 256;

interface TripHeroProps {
  details: TripDetails;
}

/** The cover photo, or the trip's map, under the rounded top edge of the content. */
export function TripHero({
  details: {trip, cities},
}: TripHeroProps): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.hero, {height: top + HERO_HEIGHT}]}>
      {trip.coverUri ? (
        <>
          <TripPhotoImage localUri={trip.coverUri} />
          <View style={[styles.statusBarScrim, {height: top}]} />
        </>
      ) : (
        <TripMap
          countryIso2s={trip.countryIso2s}
          cities={cities}
          insets={{top, bottom: RADIUS.xl}}
        />
      )}
      <View style={styles.contentEdge} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: {justifyContent: 'flex-end'},
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    opacity: 0.55,
    backgroundColor: colors.background,
  },
  contentEdge: {
    height: RADIUS.xl,
    marginBottom: -1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.background,
  },
}));
