import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TimelineYear} from '../../../domain/timeline';
import {SPACING} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {TimelineNode} from './TimelineNode';

interface YearHeaderProps {
  group: TimelineYear;
}

export function YearHeader({group}: YearHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <TimelineNode variant="year">
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {group.year}
        </AppText>
        {group.tripCount > 0 && (
          <AppText variant="captionStrong" color="textMuted">
            {`${t('trips.tripCount', {count: group.tripCount})} · ${t('trips.dayCount', {count: group.dayCount})}`}
          </AppText>
        )}
      </View>
    </TimelineNode>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
