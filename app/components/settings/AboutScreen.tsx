import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '../../providers/ServicesContext';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Card} from '../../ui/Card';
import {RowGroup} from '../../ui/RowGroup';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {ScreenScrollView} from '../../ui/ScreenScrollView';
import {SectionHeader} from '../../ui/SectionHeader';
import {StaticMap} from '../map/StaticMap';
import {CreditRow} from './CreditRow';
import {DATA_CREDITS, DESIGN_CREDITS} from './credits';
import {HERO_FRAME, PREVIEW_STATUSES} from './previewMap';
import {PrivacyStatement} from './PrivacyStatement';

export function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {device} = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('settings.about.title')} />
      <ScreenScrollView>
        <Card style={styles.card}>
          <View style={styles.map}>
            <StaticMap frame={HERO_FRAME} countryStatuses={PREVIEW_STATUSES} />
          </View>
          <View style={styles.identity}>
            <AppText variant="title">{t('common.appName')}</AppText>
            <AppText color="textMuted">
              {t('settings.about.version', {version: device.appVersion})}
            </AppText>
          </View>
        </Card>

        <SectionHeader title={t('settings.about.privacy.title')} />
        <PrivacyStatement />

        <SectionHeader title={t('settings.about.data')} />
        <RowGroup>
          {DATA_CREDITS.map(credit => (
            <CreditRow key={credit.subject} credit={credit} />
          ))}
        </RowGroup>
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {t('settings.about.dataNote')}
        </AppText>

        <SectionHeader title={t('settings.about.design')} />
        <RowGroup>
          {DESIGN_CREDITS.map(credit => (
            <CreditRow key={credit.subject} credit={credit} />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {borderWidth: 1, borderColor: colors.border},
  map: {height: 140},
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  note: {marginTop: SPACING.sm, paddingHorizontal: 2},
}));
