import type {ReactElement} from 'react';

import type {Size} from '../../domain/geometry/bounds';
import type {SceneCountry} from '../../domain/geometry/scene';
import type {ThemeColors} from '../../styles/theme';
import {getMapPalette, STROKE_WIDTHS} from './mapPalette';
import {MapShape} from './MapShape';
import type {MapStatuses} from './mapStatuses';

interface CountryShapeProps {
  country: SceneCountry;
  showsRegions: boolean;
  canvasSize: Size;
  statuses: MapStatuses;
  colors: ThemeColors;
}

/** Draws a country whole, or as a tint of its status under its regions. */
export function CountryShape({
  country,
  showsRegions,
  canvasSize,
  statuses,
  colors,
}: CountryShapeProps): ReactElement {
  const palette = getMapPalette(colors);
  const paint = palette[statuses.get(country.id) ?? 'none'];
  const getHatchColor = (id: string): string | undefined =>
    statuses.get(id) === 'want' ? colors.want : undefined;

  if (country.regions === null || !showsRegions) {
    return (
      <MapShape
        shape={country}
        canvasSize={canvasSize}
        fill={paint.fill}
        stroke={paint.stroke}
        strokeWidth={STROKE_WIDTHS.border}
        hatchColor={getHatchColor(country.id)}
      />
    );
  }
  return (
    <>
      <MapShape
        shape={country}
        canvasSize={canvasSize}
        fill={paint.tint}
        stroke="none"
        strokeWidth={0}
      />
      {country.regions.map(region => {
        const status = statuses.get(region.id);
        return (
          <MapShape
            key={region.id}
            shape={region}
            canvasSize={canvasSize}
            fill={status ? palette[status].fill : 'none'}
            stroke={status ? palette[status].stroke : paint.tintStroke}
            strokeWidth={STROKE_WIDTHS.regionBorder}
            hatchColor={getHatchColor(region.id)}
          />
        );
      })}
    </>
  );
}
