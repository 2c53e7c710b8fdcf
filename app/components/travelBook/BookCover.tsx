import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {BookSummary} from '../../domain/travelBook/summary';
import {useFormatters} from '../../providers/LocaleProvider';
import {RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {StaticMap} from '../map/StaticMap';
import {describeCover} from './describeCover';
import {useBookColors} from './useBookColors';

interface BookCoverProps {
  summary: BookSummary;
}

/** A decorative miniature of the cover, whose text keeps its size. */
export const BookCover = memo(function BookCoverView({
  summary,
}: BookCoverProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const colors = useBookColors();
  const {title, subtitle} = describeCover({t, formatters}, summary);
  return (
    <View aria-hidden style={[styles.cover, {backgroundColor: colors.surface}]}>
      <View style={styles.heading}>
        <View style={[styles.rule, {backgroundColor: colors.accent}]} />
        <AppText
          variant="heading"
          numberOfLines={2}
          allowFontScaling={false}
          style={{color: colors.text}}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          numberOfLines={1}
          allowFontScaling={false}
          style={{color: colors.textMuted}}>
          {subtitle}
        </AppText>
      </View>
      <View style={styles.map}>
        <StaticMap
          frame={{kind: 'places', countryIso2s: summary.countryIso2s}}
          countryStatuses={summary.countryStatuses}
          colors={colors}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cover: {
    width: 196,
    height: 268,
    alignSelf: 'center',
    paddingBottom: SPACING.xl,
    borderRadius: RADIUS.sm,
    boxShadow: SHADOWS.floating,
  },
  heading: {padding: SPACING.lg, paddingTop: SPACING.xl},
  rule: {width: 20, height: 3, marginBottom: SPACING.sm},
  map: {flex: 1},
});
