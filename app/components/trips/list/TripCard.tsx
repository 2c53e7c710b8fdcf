import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TripSummary} from '../../../domain/trips';
import {useFormatters} from '../../../providers/LocaleProvider';
import {SPACING} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {MapCard} from '../../../ui/MapCard';
import {Touchable} from '../../../ui/Touchable';
import {Badge} from '../Badge';
import {FlagRow} from '../FlagRow';
import {TripPhotoImage} from '../TripPhotoImage';
import {UpcomingBadge} from '../UpcomingBadge';
import {useDescribeDates} from '../useDescribeDates';
import {useTripLabel} from '../useTripLabel';
import {MapCover} from './MapCover';

interface TripCardProps {
  trip: TripSummary;
}

export const TripCard = memo(function TripCardView({
  trip,
}: TripCardProps): ReactElement {
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const describeDates = useDescribeDates();
  const label = useTripLabel(trip);

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('TripDetail', {tripId: trip.id})}
      style={styles.target}>
      <MapCard>
        <View style={styles.cover}>
          {trip.coverUri ? (
            <TripPhotoImage localUri={trip.coverUri} />
          ) : (
            <MapCover places={trip} />
          )}
          <View style={styles.leadingBadge}>
            <UpcomingBadge trip={trip} />
          </View>
          {trip.photoCount > 0 && (
            <Badge
              icon="image-multiple-outline"
              label={formatNumber(trip.photoCount)}
            />
          )}
        </View>
        <View style={styles.caption}>
          <AppText variant="subheading" numberOfLines={2}>
            {trip.name}
          </AppText>
          <View style={styles.metadata}>
            <AppText variant="caption" color="textMuted" style={styles.dates}>
              {describeDates(trip)}
            </AppText>
            <FlagRow iso2s={trip.countryIso2s} />
          </View>
        </View>
      </MapCard>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {marginBottom: SPACING.md},
  cover: {height: 160, flexDirection: 'row', padding: SPACING.md},
  leadingBadge: {flex: 1},
  caption: {gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  dates: {maxWidth: '100%'},
});
