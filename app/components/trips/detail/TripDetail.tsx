import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../../styles/tokens';
import {HERO_SCROLL_OFFSET} from '../../../ui/DetailHero';
import {DetailToolbar} from '../../../ui/DetailToolbar';
import {Screen} from '../../../ui/Screen';
import type {TripDetails} from '../useTripDetails';
import {PHOTO_GAP, PhotoCell} from './PhotoCell';
import {TripActions} from './TripActions';
import {TripHero} from './TripHero';
import {TripOverview} from './TripOverview';

const COLUMN_COUNT = 3;
/** The grid's cells have padding of their own, which the rest of the list cancels. */
const GRID_MARGIN = SPACING.lg - PHOTO_GAP / 2;

interface TripDetailProps {
  details: TripDetails;
}

/** The photo grid is the list, so a trip with hundreds of photos mounts only the visible ones. */
export function TripDetail({details}: TripDetailProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const {trip, photos} = details;

  return (
    <Screen isFullBleed>
      <DetailToolbar
        title={trip.name}
        isFilled={isScrolled}
        action={{
          icon: 'pencil-outline',
          label: t('trips.editTrip'),
          onPress: () => navigation.navigate('TripEditor', {tripId: trip.id}),
        }}
      />
      <FlashList
        data={photos}
        numColumns={COLUMN_COUNT}
        keyExtractor={photo => photo.id}
        maintainVisibleContentPosition={{disabled: true}}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > HERO_SCROLL_OFFSET)
        }
        contentContainerStyle={{
          paddingHorizontal: GRID_MARGIN,
          paddingBottom: bottom + SPACING.xl,
        }}
        ListHeaderComponent={
          <View style={styles.fullWidth}>
            <TripHero details={details} />
            <TripOverview details={details} />
          </View>
        }
        renderItem={({item, index}) => (
          <PhotoCell
            localUri={item.localUri}
            label={t('trips.photos.position', {
              position: index + 1,
              total: photos.length,
            })}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                tripId: trip.id,
                initialIndex: index,
              })
            }
          />
        )}
        ListFooterComponent={
          <View style={styles.fullWidth}>
            <TripActions trip={trip} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: {marginHorizontal: -GRID_MARGIN},
});
