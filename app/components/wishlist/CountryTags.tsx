import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Flag} from '../../ui/Flag';

const MAX_TAG_COUNT = 4;

interface CountryTagsProps {
  iso2s: readonly string[];
}

export function CountryTags({iso2s}: CountryTagsProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const {formatNumber} = useFormatters();
  const overflowText = `+${formatNumber(iso2s.length - MAX_TAG_COUNT)}`;
  return (
    <View style={styles.tags}>
      {iso2s.slice(0, MAX_TAG_COUNT).map(iso2 => (
        <View key={iso2} style={styles.tag}>
          <Flag iso2={iso2} width={18} />
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            style={styles.name}>
            {getCountryName(iso2, locale)}
          </AppText>
        </View>
      ))}
      {iso2s.length > MAX_TAG_COUNT && (
        <View style={styles.tag}>
          <AppText variant="captionStrong" color="textMuted">
            {overflowText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6},
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  name: {flexShrink: 1},
}));
