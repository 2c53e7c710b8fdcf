import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {MapCard} from '../../ui/MapCard';
import type {MapFrame} from '../map/mapFrame';
import {StaticMap} from '../map/StaticMap';
import {ProgressFigure} from '../marks/ProgressFigure';
import {useMarks, useWorldProgress} from '../marks/useMarks';

const WORLD_FRAME: MapFrame = {kind: 'world'};

export function WorldCard(): ReactElement {
  const {t} = useTranslation();
  const {visitedCount, percentage, territoryCount} = useWorldProgress();
  return (
    <MapCard>
      <View style={styles.map}>
        <StaticMap frame={WORLD_FRAME} countryStatuses={useMarks('country')} />
      </View>
      <View accessible style={styles.figures}>
        <ProgressFigure visitedCount={visitedCount} percentage={percentage} />
        {territoryCount > 0 && (
          <AppText variant="caption" color="textMuted">
            {t('stats.territories', {count: territoryCount})}
          </AppText>
        )}
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  map: {aspectRatio: 2.1},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
