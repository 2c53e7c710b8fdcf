import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../../providers/LocaleProvider';
import {MIN_TOUCH_SIZE, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Card} from '../../ui/Card';
import {ProgressBar} from '../../ui/ProgressBar';
import {Touchable} from '../../ui/Touchable';
import {useWorldProgress} from '../marks/useMarks';
import {useGridCellStyle} from './useGridCellStyle';

/** Most visited first. Each bar opens its continent's checklist. */
export function ContinentBars(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const cellStyle = useGridCellStyle();
  const continents = [...useWorldProgress().continents].sort(
    (left, right) => right.visitedCount - left.visitedCount,
  );

  return (
    <Card style={styles.card}>
      {continents.map(({continent, visitedCount, totalCount}) => {
        const name = t(`continents.${continent}`);
        return (
          <Touchable
            key={continent}
            aria-label={t('stats.continentProgress', {
              continent: name,
              visited: visitedCount,
              total: totalCount,
            })}
            onPress={() => navigation.navigate('CountryChecklist', {continent})}
            style={[styles.cell, cellStyle]}>
            <View style={styles.labels}>
              <AppText variant="captionStrong" style={styles.name}>
                {name}
              </AppText>
              <AppText
                variant="caption"
                color="textMuted">{`${formatNumber(visitedCount)}/${formatNumber(totalCount)}`}</AppText>
            </View>
            <ProgressBar fraction={visitedCount / totalCount} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    paddingHorizontal: SPACING.lg,
    paddingTop: 6,
    paddingBottom: 10,
  },
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    gap: 6,
    paddingVertical: SPACING.sm,
  },
  labels: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs},
  name: {flex: 1},
});
