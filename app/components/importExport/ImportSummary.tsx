import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ImportPlan} from '../../domain/import/planImport';
import {computeWorldProgress} from '../../domain/progress';
import {MARK_KINDS} from '../../domain/userData';
import {getCountries} from '../../services/reference/countries';
import {RADIUS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {MapCard} from '../../ui/MapCard';
import {StaticMap} from '../map/StaticMap';
import {ProgressFigure} from '../marks/ProgressFigure';
import {useMarks} from '../marks/useMarks';
import {joinDetails} from './placeLabels';

/** More dots than this would cover the countries. */
const MAX_CITY_DOT_COUNT = 100;

/** Keeps a count and its noun on one line. */
const NO_BREAK_SPACE = '\u00A0';

interface ImportSummaryProps {
  changes: ImportPlan;
  caption?: string;
}

/** The user's map and count with `changes` applied, and the number of changes of each kind. */
export const ImportSummary = memo(
  ({changes, caption}: ImportSummaryProps): ReactElement => {
    const {t} = useTranslation();
    const savedMarks = useMarks('country');
    const countryMarks = useMemo(() => {
      const marks = new Map(savedMarks);
      for (const {key, place, value} of changes.marks) {
        if (place.kind === 'country') {
          marks.set(place.refId, {
            id: key,
            kind: 'country',
            refId: place.refId,
            updatedAt: '',
            ...value,
          });
        }
      }
      return marks;
    }, [savedMarks, changes]);
    const {visitedCount, percentage} = computeWorldProgress(
      getCountries(),
      countryMarks,
    );

    const places = [
      ...changes.marks.map(mark => mark.place),
      ...changes.trips.flatMap(trip => trip.addedPlaces),
    ];
    const countryIso2s = [...new Set(places.map(place => place.countryIso2))];
    const cities = places.flatMap(place => place.city ?? []);

    const counts = [
      ...MARK_KINDS.map(
        kind =>
          [
            kind,
            changes.marks.filter(({place}) => place.kind === kind).length,
          ] as const,
      ),
      ['trip', changes.trips.length],
      [
        'photo',
        changes.trips.reduce((count, trip) => count + trip.photoCount, 0),
      ],
    ] as const;
    const countsText = joinDetails(
      counts.map(
        ([name, count]) =>
          count > 0 &&
          t(`importExport.counts.${name}`, {count}).replace(
            / /g,
            NO_BREAK_SPACE,
          ),
      ),
    );

    return (
      <MapCard>
        <View style={styles.map}>
          <StaticMap
            frame={{kind: 'places', countryIso2s}}
            countryStatuses={countryMarks}
            cities={cities.length <= MAX_CITY_DOT_COUNT ? cities : undefined}
          />
        </View>
        <View accessible style={styles.texts}>
          {Boolean(caption) && (
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          )}
          <ProgressFigure visitedCount={visitedCount} percentage={percentage} />
          <AppText variant="bodyStrong">
            {countsText || t('importExport.preview.nothingNew')}
          </AppText>
        </View>
      </MapCard>
    );
  },
);

const styles = StyleSheet.create({
  map: {
    aspectRatio: 2.1,
    overflow: 'hidden',
    borderTopStartRadius: RADIUS.lg,
    borderTopEndRadius: RADIUS.lg,
  },
  texts: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
