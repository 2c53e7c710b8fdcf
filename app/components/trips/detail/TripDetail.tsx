import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../../styles/tokens';
import {Screen} from '../../../ui/Screen';
import type {TripDetails} from '../useTripDetails';
import {PHOTO_GAP, PhotoCell} from './PhotoCell';
import {TripActions} from './TripActions';
import {HERO_HEIGHT, TripHero} from './TripHero';
import {TripOverview} from './TripOverview';
import {TripToolbar} from './TripToolbar';

const COLUMN_COUNT = 3;
/** The grid's cells have padding of their own, which the rest of the list cancels. */
const GRID_MARGIN = SPACING.lg - PHOTO_GAP / 2;
/** Where the hero has scrolled out from under the toolbar. */
const TOOLBAR_FILL_OFFSET = HERO_HEIGHT - 84;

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
      <TripToolbar trip={trip} isFilled={isScrolled} />
      <FlashList
        data={photos}
        numColumns={COLUMN_COUNT}
        keyExtractor={photo => photo.id}
        maintainVisibleContentPosition={{disabled: true}}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > TOOLBAR_FILL_OFFSET)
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
