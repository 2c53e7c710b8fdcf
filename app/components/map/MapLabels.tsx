import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Point} from '../../domain/geometry/bounds';
import type {Viewport} from '../../domain/geometry/camera';
import {layOutLabels, type MapLabel} from '../../domain/geometry/labels';
import {useLocale} from '../../providers/LocaleProvider';
import {useTheme} from '../../providers/ThemeProvider';
import {getCountryName} from '../../services/reference/countries';
import {getCountryOutlines} from '../../services/reference/outlines';
import {getRegion} from '../../services/reference/regions';
import {getReadableColor} from '../../styles/colorMath';
import {MapLabelText} from './MapLabelText';
import {getMapPalette} from './mapPalette';
import type {MapStatuses} from './mapStatuses';

interface MapLabelsProps {
  viewport: Viewport;
  statuses: MapStatuses;
  hiddenIso2s: ReadonlySet<string>;
  /** Screen points that no label may cover. */
  cityDots: readonly Point[];
}

export function MapLabels({
  viewport,
  statuses,
  hiddenIso2s,
  cityDots,
}: MapLabelsProps): ReactElement {
  const {colors} = useTheme();
  const locale = useLocale();
  const palette = getMapPalette(colors);
  const labels = useMemo(
    () =>
      layOutLabels(
        getCountryOutlines().filter(({id}) => !hiddenIso2s.has(id)),
        viewport,
        {
          getCountryName: iso2 => getCountryName(iso2, locale),
          getRegionName: id => getRegion(id, locale)?.name ?? id,
        },
        cityDots,
      ),
    [cityDots, hiddenIso2s, locale, viewport],
  );

  function getLabelColors({id, countryIso2, placement}: MapLabel): {
    color: string;
    backgroundColor?: string;
  } {
    if (placement === 'outside') {
      return {color: colors.text};
    }
    const status = statuses.get(id);
    if (status === undefined) {
      return {
        color: statuses.has(countryIso2) ? colors.text : colors.textMuted,
      };
    }
    const {fill} = palette[status];
    return {
      color: getReadableColor(fill),
      backgroundColor: status === 'want' ? fill : undefined,
    };
  }

  return (
    <View style={styles.container}>
      {labels.map(label => (
        <MapLabelText
          key={label.id}
          label={label}
          canvasWidth={viewport.width}
          {...getLabelColors(label)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, alignItems: 'center'},
});
