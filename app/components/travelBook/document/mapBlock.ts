import type {Size} from '../../../domain/geometry/bounds';
import type {City} from '../../../domain/places';
import {layOutCityLabels} from '../../../domain/travelBook/cityLabels';
import {mixColors} from '../../../styles/colorMath';
import {createStaticMapSvg} from '../../map/createStaticMapSvg';
import {getFrameViewport, type MapFrame} from '../../map/mapFrame';
import type {CountryStatuses} from '../../map/staticMapLayers';
import type {BookContext} from './BookContext';
import {markup, type Markup} from './markup';
import {getContentSize, type Block} from './pagination';

interface MapOptions extends Size {
  countryStatuses: CountryStatuses;
  cities: readonly City[];
  showsCityNames: boolean;
  spaceBefore: number;
}

function renderMap(
  {colors, showDisputed, paper}: BookContext,
  options: MapOptions,
): Markup {
  const frame: MapFrame = {
    kind: 'places',
    countryIso2s: [...options.countryStatuses.keys()],
    points: options.cities,
  };
  const html = createStaticMapSvg({
    ...options,
    frame,
    showDisputed,
    // The screen's near-white land would merge with the paper.
    colors: {...colors, land: mixColors(colors.border, colors.land, 0.45)},
  });
  const labels = layOutCityLabels(
    options.showsCityNames ? options.cities : [],
    getFrameViewport(frame, options),
  ).map(
    ({name, x, y, width}) =>
      markup`<b style="left:${x}pt;top:${y}pt;min-width:${width}pt">${name}</b>`,
  );
  const margin = (getContentSize(paper).width - options.width) / 2;
  return markup`<div class="map" style="margin:0 ${margin}pt">${{html}}${labels}</div>`;
}

/** Returns a map that frames its places. One wider than the content extends into the margins. */
export function createMapBlock(
  context: BookContext,
  options: MapOptions,
): Block {
  const {height, spaceBefore} = options;
  return {height, spaceBefore, render: () => renderMap(context, options)};
}
