import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';

import {useSetting} from '../../hooks/useSettings';
import type {ScreenProps} from '../../navigation/routes';
import {THEMES} from '../../styles/themes';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';
import {IconTile} from '../../ui/IconTile';
import {Screen} from '../../ui/Screen';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {MapHeroLayout} from '../settings/MapHeroLayout';
import {PurchaseActions} from './PurchaseActions';

const BENEFITS = [
  {key: 'themes', icon: 'palette-outline'},
  {key: 'photos', icon: 'image-multiple-outline'},
  {key: 'backup', icon: 'cloud-check-outline'},
  {key: 'book', icon: 'book-open-page-variant-outline'},
  {key: 'shareCard', icon: 'share-variant-outline'},
  {key: 'sharedTrips', icon: 'account-multiple-outline'},
] as const;

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const {t} = useTranslation();
  const isPro = useSetting('isPro');

  // Pro can come from a purchase, a restore or a pending payment that completes.
  useFocusEffect(
    useCallback(() => {
      if (isPro) {
        navigation.goBack();
      }
    }, [isPro, navigation]),
  );

  return (
    <Screen isFullBleed>
      <StatusBar barStyle="light-content" />
      <MapHeroLayout
        mapTheme={THEMES[route.params?.themeId ?? 'midnight']}
        overlay={
          <IconButton
            icon="close"
            variant="floating"
            label={t('common.close')}
            onPress={navigation.goBack}
            style={styles.close}
          />
        }>
        <AppText role="heading" variant="title">
          {t('paywall.title')}
        </AppText>
        <AppText color="textMuted">{t('paywall.tagline')}</AppText>
        <View style={styles.benefits}>
          {BENEFITS.map(({key, icon}) => (
            <View key={key} style={styles.benefit}>
              <IconTile icon={icon} />
              <AppText
                variant="bodyStrong"
                color={key === 'sharedTrips' ? 'textMuted' : 'text'}
                style={styles.benefitText}>
                {t(`paywall.benefits.${key}`)}
              </AppText>
            </View>
          ))}
        </View>
      </MapHeroLayout>
      <ScreenFooter>
        <PurchaseActions />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: {alignSelf: 'flex-end'},
  benefits: {gap: SPACING.sm, marginTop: SPACING.lg, marginBottom: SPACING.xs},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  benefitText: {flex: 1},
});
