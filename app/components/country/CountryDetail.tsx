import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Country} from '../../domain/places';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {SPACING} from '../../styles/tokens';
import {
  CardList,
  SNACKBAR_CLEARANCE,
  type CardListRef,
} from '../../ui/CardList';
import {HERO_SCROLL_OFFSET} from '../../ui/DetailHero';
import {DetailToolbar} from '../../ui/DetailToolbar';
import {PendingQueries} from '../../ui/PendingQueries';
import {Screen} from '../../ui/Screen';
import {usePlaceActions} from '../places/usePlaceActions';
import {CountryHero} from './CountryHero';
import {CountryOverview} from './CountryOverview';
import {useCitySection} from './useCitySection';
import {useCountryContent} from './useCountryContent';
import {useRegionSection} from './useRegionSection';
import {useSiteSection} from './useSiteSection';

/** The selected city is the first row under the first section's header. */
const SELECTED_CITY_INDEX = 1;

interface CountryDetailProps {
  country: Country;
  /** The city to scroll to and highlight. */
  cityId: number | undefined;
}

export function CountryDetail({
  country,
  cityId,
}: CountryDetailProps): ReactElement {
  const locale = useLocale();
  const {bottom} = useSafeAreaInsets();
  const listRef = useRef<CardListRef>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const content = useCountryContent(country.iso2, cityId);
  const {actions, chooser} = usePlaceActions();
  const sections = [
    useCitySection(country, content, actions),
    useSiteSection(content),
    useRegionSection(country.iso2, actions),
  ].filter(section => content.isLoaded && section.rows.length > 0);

  const isCityListed = content.isLoaded && content.selectedCity !== undefined;
  useEffect(() => {
    if (isCityListed) {
      listRef.current?.scrollToIndex({
        index: SELECTED_CITY_INDEX,
        viewPosition: 0.7,
        animated: false,
      });
    }
  }, [isCityListed]);

  return (
    <Screen isFullBleed>
      <DetailToolbar
        title={getCountryName(country.iso2, locale)}
        isFilled={isScrolled}
      />
      <CardList
        ref={listRef}
        sections={sections}
        bottomPadding={bottom + SNACKBAR_CLEARANCE}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > HERO_SCROLL_OFFSET)
        }
        ListHeaderComponent={
          <View style={styles.fullWidth}>
            <CountryHero
              iso2={country.iso2}
              cities={content.cities}
              selectedCity={content.selectedCity}
            />
            <CountryOverview country={country} />
          </View>
        }
        ListFooterComponent={
          content.isLoaded ? null : <PendingQueries queries={content.queries} />
        }
      />
      {chooser}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: {marginHorizontal: -SPACING.lg},
});
