import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useSetting} from '../../hooks/useSettings';
import {useTheme} from '../../providers/ThemeProvider';
import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';
import {SectionHeader} from '../../ui/SectionHeader';
import {useRestorePurchase} from '../paywall/useRestorePurchase';

export function ProSection(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isPro = useSetting('isPro');
  const {restorePurchase, isRestoring} = useRestorePurchase();
  return (
    <>
      <SectionHeader title={t('paywall.title')} />
      <RowGroup>
        {isPro ? (
          <ListRow
            leading={<Icon name="check-decagram" color="accentText" />}
            title={t('settings.hasPro')}
            subtitle={t('settings.hasProHint')}
          />
        ) : (
          <ListRow
            leading={<Icon name="star-four-points" color="accentText" />}
            title={t('settings.getPro')}
            subtitle={t('settings.getProHint')}
            hasChevron
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <ListRow
          icon="receipt-text-check-outline"
          title={t('paywall.restore')}
          aria-busy={isRestoring}
          disabled={isRestoring}
          trailing={
            isRestoring && <ActivityIndicator color={colors.textMuted} />
          }
          onPress={() => restorePurchase(t('paywall.restored'))}
        />
      </RowGroup>
    </>
  );
}
