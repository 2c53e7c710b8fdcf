import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';

import {SPACING} from '../../styles/tokens';
import {ListRow} from '../../ui/ListRow';
import {RowGroup} from '../../ui/RowGroup';

const STATEMENTS = [
  {icon: 'cellphone-lock', titleKey: 'localTitle', textKey: 'local'},
  {icon: 'eye-off-outline', titleKey: 'trackingTitle', textKey: 'tracking'},
  {icon: 'cloud-check-outline', titleKey: 'cloudTitle', textKey: 'cloud'},
  {
    icon: 'cellphone-arrow-down',
    titleKey: 'deviceTitle',
    textKey: Platform.OS === 'ios' ? 'deviceIos' : 'deviceAndroid',
  },
] as const;

export function PrivacyStatement(): ReactElement {
  const {t} = useTranslation();
  return (
    <RowGroup>
      {STATEMENTS.map(({icon, titleKey, textKey}) => (
        <ListRow
          key={titleKey}
          icon={icon}
          title={t(`settings.about.privacy.${titleKey}`)}
          subtitle={t(`settings.about.privacy.${textKey}`)}
          style={styles.row}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingVertical: SPACING.md},
});
