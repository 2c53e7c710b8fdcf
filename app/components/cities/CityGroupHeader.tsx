import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {AppText} from '../../ui/AppText';
import {Flag} from '../../ui/Flag';
import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';

interface CityGroupHeaderProps {
  iso2: string;
  cityCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function CityGroupHeader({
  iso2,
  cityCount,
  isExpanded,
  onPress,
}: CityGroupHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const country = getCountryName(iso2, useLocale());
  return (
    <ListRow
      aria-label={t('cities.groupLabel', {country, count: cityCount})}
      aria-expanded={isExpanded}
      leading={<Flag iso2={iso2} />}
      title={<AppText variant="subheading">{country}</AppText>}
      trailing={
        <>
          <AppText variant="caption" color="textMuted">
            {formatNumber(cityCount)}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </>
      }
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the arrow with the chevrons of the city rows.
  row: {paddingEnd: 11},
});
