import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TripSummary} from '../../../domain/trips';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {RADIUS, SPACING} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Card} from '../../../ui/Card';
import {Touchable} from '../../../ui/Touchable';
import {FlagRow} from '../FlagRow';
import {TripMap} from '../TripMap';
import {TripPhotoImage} from '../TripPhotoImage';
import {UpcomingBadge} from '../UpcomingBadge';
import {useDescribeDates} from '../useDescribeDates';
import {useTripLabel} from '../useTripLabel';
import {TimelineNode} from './TimelineNode';

const THUMBNAIL_SIZE = 72;

interface TripEntryProps {
  trip: TripSummary;
}

export const TripEntry = memo(function TripEntryView({
  trip,
}: TripEntryProps): ReactElement {
  const navigation = useNavigation();
  const describeDates = useDescribeDates();
  const isTextLarge = useIsTextLarge();
  const label = useTripLabel(trip);
  return (
    <TimelineNode variant="trip">
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate('TripDetail', {tripId: trip.id})}>
        <Card style={isTextLarge ? styles.stackedCard : styles.card}>
          <View style={[styles.thumbnail, !isTextLarge && styles.square]}>
            {trip.coverUri ? (
              <TripPhotoImage localUri={trip.coverUri} />
            ) : (
              <TripMap countryIso2s={trip.countryIso2s} />
            )}
          </View>
          <View style={isTextLarge ? styles.stackedTexts : styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {trip.name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {describeDates(trip)}
            </AppText>
            <View style={styles.badges}>
              <FlagRow iso2s={trip.countryIso2s} />
              <UpcomingBadge trip={trip} />
            </View>
          </View>
        </Card>
      </Touchable>
    </TimelineNode>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  stackedCard: {padding: SPACING.sm},
  thumbnail: {
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
  },
  square: {width: THUMBNAIL_SIZE},
  texts: {flex: 1},
  stackedTexts: {padding: SPACING.sm},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
