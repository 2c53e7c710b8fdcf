import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ScreenProps} from '../../navigation/routes';
import {SHADOWS, SPACING} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {MapCard} from '../../ui/MapCard';
import {Screen} from '../../ui/Screen';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {useLayoutSize} from '../map/useLayoutSize';
import {useShareCard} from './useShareCard';
import {useYearReview} from './useYearReview';
import {YearCard} from './YearCard';

/** The poster has this layout on every phone, and its preview is scaled to fit. */
const POSTER_SIZE = {width: 360, height: 640};

export function ShareCardScreen({
  route,
}: ScreenProps<'ShareCard'>): ReactElement {
  const {t} = useTranslation();
  const {year} = route.params;
  const {review} = useYearReview(year);
  const posterRef = useRef<View>(null);
  const {mutate: shareCard, isPending} = useShareCard(posterRef, year);
  const [previewSize, handleLayout] = useLayoutSize();
  const scale = previewSize
    ? Math.min(
        previewSize.width / POSTER_SIZE.width,
        previewSize.height / POSTER_SIZE.height,
      )
    : 1;

  return (
    <Screen>
      <ScreenHeader isModal title={t('stats.review.shareCard')} />
      <View onLayout={handleLayout} style={styles.preview}>
        <MapCard style={[styles.frame, {transform: [{scale}]}]}>
          <View ref={posterRef} collapsable={false} style={POSTER_SIZE}>
            <YearCard review={review} isPoster />
          </View>
        </MapCard>
      </View>
      <ScreenFooter>
        <Button
          label={t('stats.review.share')}
          icon="share-variant"
          isLoading={isPending}
          onPress={shareCard}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.xl,
    marginVertical: SPACING.md,
  },
  frame: {boxShadow: SHADOWS.floating},
});
