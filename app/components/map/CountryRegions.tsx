import type {ReactElement} from 'react';

import type {Size} from '../../domain/geometry/bounds';
import type {SceneCountry, SceneShape} from '../../domain/geometry/scene';
import {STROKE_WIDTHS, type MapPalette} from './mapPalette';
import {MapShape} from './MapShape';
import type {MapStatuses} from './mapStatuses';

interface CountryRegionsProps {
  country: SceneCountry;
  canvasSize: Size;
  statuses: MapStatuses;
  palette: MapPalette;
}

/** Draws, over a country's tint, its unmarked regions, its border and then its marked regions. */
export function CountryRegions({
  country,
  canvasSize,
  statuses,
  palette,
}: CountryRegionsProps): ReactElement {
  const countryPaint = palette[statuses.get(country.id) ?? 'none'];
  const regions = country.regions ?? [];

  function renderRegion(region: SceneShape): ReactElement {
    const status = statuses.get(region.id);
    const paint = status && palette[status];
    return (
      <MapShape
        key={region.id}
        shape={region}
        canvasSize={canvasSize}
        fill={paint?.fill ?? 'none'}
        stroke={paint?.stroke ?? countryPaint.tintStroke}
        strokeWidth={STROKE_WIDTHS.regionBorder}
        hatchColor={paint?.hatch}
      />
    );
  }

  return (
    <>
      {regions.filter(({id}) => !statuses.has(id)).map(renderRegion)}
      <MapShape
        shape={country}
        canvasSize={canvasSize}
        fill="none"
        stroke={countryPaint.dividedStroke}
        strokeWidth={STROKE_WIDTHS.dividedCountryBorder}
      />
      {regions.filter(({id}) => statuses.has(id)).map(renderRegion)}
    </>
  );
}
