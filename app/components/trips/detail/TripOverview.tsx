import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../../../providers/LocaleProvider';
import {SPACING} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Card} from '../../../ui/Card';
import {Chip} from '../../../ui/Chip';
import {Icon} from '../../../ui/Icon';
import {ListRow} from '../../../ui/ListRow';
import {MapCard} from '../../../ui/MapCard';
import {SectionHeader} from '../../../ui/SectionHeader';
import {CountryChips} from '../CountryChips';
import {TripMap} from '../TripMap';
import {UpcomingBadge} from '../UpcomingBadge';
import {useDescribeDates} from '../useDescribeDates';
import type {TripDetails} from '../useTripDetails';

interface TripOverviewProps {
  details: TripDetails;
}

/** Everything between the hero and the photo grid. */
export function TripOverview({
  details: {trip, cities},
}: TripOverviewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const describeDates = useDescribeDates();
  const hasPlaces = trip.countryIso2s.length > 0;
  const openEditor = (): void =>
    navigation.navigate('TripEditor', {tripId: trip.id});

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <UpcomingBadge trip={trip} />
        <AppText role="heading" variant="title">
          {trip.name}
        </AppText>
        <AppText color="textMuted">{describeDates(trip)}</AppText>
      </View>

      {hasPlaces && trip.coverUri !== null && (
        <MapCard style={styles.map}>
          <TripMap countryIso2s={trip.countryIso2s} cities={cities} />
        </MapCard>
      )}

      <SectionHeader
        title={t('trips.countries')}
        detail={hasPlaces ? formatNumber(trip.countryIso2s.length) : undefined}
      />
      {hasPlaces ? (
        <CountryChips iso2s={trip.countryIso2s} />
      ) : (
        <Card>
          <ListRow
            icon="map-marker-plus-outline"
            title={t('trips.detail.addPlaces')}
            hasChevron
            onPress={openEditor}
          />
        </Card>
      )}

      {cities.length > 0 && (
        <>
          <SectionHeader
            title={t('trips.cities')}
            detail={formatNumber(cities.length)}
          />
          <View style={styles.chips}>
            {cities.map(city => (
              <Chip
                key={city.id}
                label={city.name}
                leading={
                  <Icon name="map-marker" size={16} color="accentText" />
                }
                onPress={() =>
                  navigation.navigate('CountryDetail', {
                    iso2: city.countryIso2,
                    cityId: city.id,
                  })
                }
              />
            ))}
          </View>
        </>
      )}

      {trip.note !== null && (
        <>
          <SectionHeader title={t('trips.note')} />
          <Card isPadded>
            <AppText selectable>{trip.note}</AppText>
          </Card>
        </>
      )}

      <SectionHeader
        title={t('trips.photos.title')}
        detail={trip.photoCount > 0 ? formatNumber(trip.photoCount) : undefined}
      />
      {trip.photoCount === 0 && (
        <Card>
          <ListRow
            icon="image-plus-outline"
            title={t('trips.photos.add')}
            hasChevron
            onPress={openEditor}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: SPACING.lg},
  heading: {gap: SPACING.xs, paddingHorizontal: 2},
  map: {height: 168, marginTop: SPACING.lg},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
