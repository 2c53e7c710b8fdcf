import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {selectPaper} from '../../domain/travelBook/paper';
import {
  countPhotos,
  exceedsBookLimits,
  MAX_BOOK_PHOTO_COUNT,
  MAX_BOOK_TRIP_COUNT,
  type BookScope,
} from '../../domain/travelBook/scope';
import type {BookSummary} from '../../domain/travelBook/summary';
import type {TripSummary} from '../../domain/trips';
import {useSetting} from '../../hooks/useSettings';
import {useServices} from '../../providers/ServicesContext';
import {SPACING} from '../../styles/tokens';
import {AnnouncedText} from '../../ui/AnnouncedText';
import {Button} from '../../ui/Button';
import {Divider} from '../../ui/Divider';
import {ListRow} from '../../ui/ListRow';
import {ProBadge} from '../../ui/ProBadge';
import {RowGroup} from '../../ui/RowGroup';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {ScreenScrollView} from '../../ui/ScreenScrollView';
import {useRequirePro} from '../paywall/useRequirePro';
import {BookCover} from './BookCover';
import {LARGE_BOOK_PHOTO_COUNT} from './document/layOutBook';
import {ScopePicker} from './ScopePicker';

interface OptionsStepProps {
  /** Every trip, newest first. */
  trips: readonly TripSummary[];
  summary: BookSummary;
  onChangeScope: (scope: BookScope) => void;
  onCreate: () => void;
}

export function OptionsStep({
  trips,
  summary,
  onChangeScope,
  onCreate,
}: OptionsStepProps): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  const isPro = useSetting('isPro');
  const requirePro = useRequirePro();
  const tripCount = summary.trips.length;
  const photoCount = countPhotos(summary.trips);
  const isOverLimit = exceedsBookLimits(summary.trips);
  const hasSmallPhotos =
    photoCount > LARGE_BOOK_PHOTO_COUNT && tripCount > 1 && !isOverLimit;
  const contents = [
    tripCount > 0
      ? t('trips.tripCount', {count: tripCount})
      : t('travelBook.mapAndCountries'),
    photoCount > 0 && t('trips.photoCount', {count: photoCount}),
  ];
  const details = [
    t(`travelBook.papers.${selectPaper(device.getRegionCode()).id}`),
    hasSmallPhotos && t('travelBook.sharperPhotos'),
  ];

  return (
    <>
      <ScreenScrollView contentStyle={styles.content}>
        <BookCover summary={summary} />
        {trips.length > 0 && (
          <ScopePicker
            trips={trips}
            summary={summary}
            onChange={onChangeScope}
          />
        )}
        <RowGroup>
          <ListRow
            icon="book-open-page-variant-outline"
            title={contents.filter(Boolean).join(' · ')}
            subtitle={details.filter(Boolean).join('\n')}
          />
          {!isPro && (
            <ListRow
              icon="water-off-outline"
              title={t('travelBook.removeWatermark')}
              subtitle={t('travelBook.watermarkNotice')}
              trailing={<ProBadge />}
              onPress={() => requirePro(() => {})}
            />
          )}
        </RowGroup>
      </ScreenScrollView>
      {isOverLimit && <Divider />}
      <ScreenFooter>
        {isOverLimit && (
          <AnnouncedText
            role="alert"
            variant="caption"
            color="danger"
            isCentered>
            {t(`travelBook.limit.${summary.scope.kind}`, {
              tripLimit: MAX_BOOK_TRIP_COUNT,
              photoLimit: MAX_BOOK_PHOTO_COUNT,
            })}
          </AnnouncedText>
        )}
        <Button
          label={t('travelBook.create')}
          isDisabled={isOverLimit}
          onPress={onCreate}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg, paddingTop: SPACING.md},
});
