import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getToday} from '../../../domain/dates';
import {isVisited} from '../../../domain/marks';
import type {City} from '../../../domain/places';
import {
  getAddedPlaces,
  isUpcoming,
  selectTripCities,
  type TripDraft,
  type TripPlaces,
} from '../../../domain/trips';
import {useLocale} from '../../../providers/LocaleProvider';
import {getCountryName} from '../../../services/reference/countries';
import {SPACING} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {FirstLineAligner} from '../../../ui/FirstLineAligner';
import {Icon} from '../../../ui/Icon';
import {STATUS_ICONS} from '../../marks/statusIcons';
import {useMarks} from '../../marks/useMarks';

interface PropagationNoticeProps {
  draft: TripDraft;
  savedPlaces: TripPlaces | null;
  cities: readonly City[];
}

/** Names the places whose status saving `draft` will change. */
export function PropagationNotice({
  draft,
  savedPlaces,
  cities,
}: PropagationNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const locale = useLocale();
  const countryMarks = useMarks('country');
  const cityMarks = useMarks('city');
  const addedPlaces = getAddedPlaces(savedPlaces, draft);
  const names = [
    ...addedPlaces.countryIso2s
      .filter(iso2 => !isVisited(countryMarks.get(iso2)?.status))
      .map(iso2 => getCountryName(iso2, locale)),
    ...selectTripCities(addedPlaces.cityIds, cities)
      .filter(city => !isVisited(cityMarks.get(String(city.id))?.status))
      .map(city => city.name),
  ];

  if (names.length === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <FirstLineAligner variant="caption">
        <Icon name={STATUS_ICONS.been} size={18} color="accentText" />
      </FirstLineAligner>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {t(
          isUpcoming(draft, getToday())
            ? 'trips.editor.willMarkUpcoming'
            : 'trips.editor.willMark',
          {
            names: names.join(t('common.listSeparator')),
          },
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md},
  text: {flex: 1},
});
