import {memo, type ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {City} from '../../domain/places';
import {useTheme} from '../../providers/ThemeProvider';
import {mixColors} from '../../styles/colorMath';
import {DetailHero, HERO_EDGE_HEIGHT} from '../../ui/DetailHero';
import {StaticMap} from '../map/StaticMap';
import {useMark} from '../marks/useMarks';

const UNMARKED_TINT_OPACITY = 0.45;

interface CountryHeroProps {
  iso2: string;
  cities: readonly City[];
  /** Kept in the frame, even if it is on a distant island. */
  selectedCity: City | undefined;
}

/** The country in its status colour, or in grey while it is unmarked, with a dot for each of `cities`. */
export const CountryHero = memo(function CountryHeroView({
  iso2,
  cities,
  selectedCity,
}: CountryHeroProps): ReactElement {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const mark = useMark('country', iso2);
  const unmarkedColor = mixColors(
    colors.textMuted,
    colors.land,
    UNMARKED_TINT_OPACITY,
  );

  return (
    <DetailHero>
      <StaticMap
        frame={{
          kind: 'places',
          countryIso2s: [iso2],
          points: selectedCity && [selectedCity],
        }}
        countryStatuses={new Map([[iso2, {status: mark?.status ?? 'been'}]])}
        colors={mark ? colors : {...colors, been: unmarkedColor}}
        cities={cities}
        insets={{top, bottom: HERO_EDGE_HEIGHT}}
      />
    </DetailHero>
  );
});
