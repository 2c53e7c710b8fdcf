import {useRef, useState, type ReactElement} from 'react';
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
import {Screen} from '../../ui/Screen';
import {usePlaceActions} from '../places/usePlaceActions';
import {CountryHero} from './CountryHero';
import {CountryOverview} from './CountryOverview';
import {useCitySection} from './useCitySection';
import type {CountryContent} from './useCountryContent';
import {useRegionSection} from './useRegionSection';
import {useSiteSection} from './useSiteSection';

/** The selected city is the first row under the first section's header. */
const SELECTED_CITY_INDEX = 1;

interface CountryDetailProps {
  country: Country;
  content: CountryContent;
}

export function CountryDetail({
  country,
  content,
}: CountryDetailProps): ReactElement {
  const locale = useLocale();
  const {bottom} = useSafeAreaInsets();
  const listRef = useRef<CardListRef>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const {actions, chooser} = usePlaceActions();
  const sections = [
    useCitySection(country, content, actions),
    useSiteSection(content),
    useRegionSection(country.iso2, actions),
  ].filter(section => section.rows.length > 0);

  function scrollToSelectedCity(): void {
    if (content.selectedCity) {
      listRef.current?.scrollToIndex({
        index: SELECTED_CITY_INDEX,
        viewPosition: 0.7,
        animated: false,
      });
    }
  }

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
        onLoad={scrollToSelectedCity}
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
      />
      {chooser}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: {marginHorizontal: -SPACING.lg},
});
