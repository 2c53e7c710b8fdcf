import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {countDays} from '../../domain/dates';
import {useSetting} from '../../hooks/useSettings';
import type {ScreenProps} from '../../navigation/routes';
import {SPACING} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import {ListRow} from '../../ui/ListRow';
import {MapCard} from '../../ui/MapCard';
import {Screen} from '../../ui/Screen';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {ScreenScrollView} from '../../ui/ScreenScrollView';
import {SectionHeader} from '../../ui/SectionHeader';
import {useRequirePro} from '../paywall/useRequirePro';
import {CountryChips} from '../trips/CountryChips';
import {useYearReview} from './useYearReview';
import {YearCard} from './YearCard';

export function YearInReviewScreen({
  route,
  navigation,
}: ScreenProps<'YearInReview'>): ReactElement {
  const {t} = useTranslation();
  const isPro = useSetting('isPro');
  const requirePro = useRequirePro();
  const {year} = route.params;
  const {review, years} = useYearReview(year);
  const {longestTrip, firstTimeIso2s} = review;

  return (
    <Screen>
      <ScreenHeader title={t('stats.review.title')} />
      <ChipRow>
        {years.map(chipYear => (
          <Chip
            key={chipYear}
            label={String(chipYear)}
            isSelected={chipYear === year}
            onPress={() => navigation.setParams({year: chipYear})}
          />
        ))}
      </ChipRow>
      <ScreenScrollView contentStyle={styles.content}>
        <MapCard>
          <YearCard review={review} />
        </MapCard>
        {longestTrip && (
          <Card style={styles.longestTrip}>
            <ListRow
              icon="calendar-range"
              title={t('stats.review.longestTrip')}
              subtitle={longestTrip.name}
              value={t('trips.dayCount', {count: countDays(longestTrip)})}
              hasChevron
              onPress={() =>
                navigation.navigate('TripDetail', {tripId: longestTrip.id})
              }
            />
          </Card>
        )}
        {firstTimeIso2s.length > 0 && (
          <SectionHeader title={t('stats.review.firstTime')} />
        )}
        <CountryChips iso2s={firstTimeIso2s} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('stats.review.shareCard')}
          icon={isPro ? 'share-variant' : 'lock'}
          onPress={() =>
            requirePro(() => navigation.navigate('ShareCard', {year}))
          }
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.sm},
  longestTrip: {marginTop: SPACING.md},
});
