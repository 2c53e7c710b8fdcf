import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../../providers/LocaleProvider';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Flag} from '../../ui/Flag';

interface FlagRowProps {
  iso2s: readonly string[];
  slotCount?: number;
}

/** Shows `slotCount` flags at most. With more countries, the last slot counts the rest. */
export function FlagRow({iso2s, slotCount = 3}: FlagRowProps): ReactElement {
  const {formatNumber} = useFormatters();
  const flagCount = iso2s.length > slotCount ? slotCount - 1 : iso2s.length;
  return (
    <View aria-hidden style={styles.row}>
      {iso2s.slice(0, flagCount).map(iso2 => (
        <Flag key={iso2} iso2={iso2} width={24} />
      ))}
      {iso2s.length > flagCount && (
        <AppText
          variant="captionStrong"
          color="textMuted"
          maxFontSizeMultiplier={1.3}>
          +{formatNumber(iso2s.length - flagCount)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
