import {intersectsBounds, type Bounds, type Point} from './bounds';
import {
  getVisibleBounds,
  isOnScreen,
  toScreenPoint,
  type Viewport,
} from './camera';
import {
  hasDot,
  hasVisibleRegions,
  type CountryOutline,
  type Outline,
} from './outline';

export const LABEL_LINE_HEIGHT_RATIO = 1.2;

const COUNTRY_FONT_SIZES = [13, 11, 10];
const REGION_FONT_SIZES = [12, 10];
const SMALL_COUNTRY_FONT_SIZE = 11;
/** At and below this resolution, a country that is smaller than its name has the name beneath it. */
const MAX_OUTSIDE_LABEL_RESOLUTION = 200;
/** The distance in points from a dot's centre or a small country's edge to the middle of its label. */
const OUTSIDE_LABEL_OFFSET = 14;

/** The average advance of a character in em: alphabetic scripts, and those from U+2E80 (CJK) on. */
const NARROW_CHARACTER_WIDTH = 0.56;
const WIDE_CHARACTER_WIDTH = 1;
const FIRST_WIDE_CHARACTER = '\u2E80';

/** `x` and `y` are the centre of the text, in points. */
export interface MapLabel extends Point {
  id: string;
  countryIso2: string;
  /** What lies behind the text: the country, one of its regions, or the land or water beside it. */
  placement: 'country' | 'region' | 'outside';
  lines: readonly string[];
  fontSize: number;
}

export interface LabelNames {
  getCountryName(iso2: string): string;
  getRegionName(regionId: string): string;
}

type LabelText = Pick<MapLabel, 'lines' | 'fontSize'>;

/** Returns the labels that fit their outlines in `viewport` and overlap no other label. */
export function layOutLabels(
  countries: readonly CountryOutline[],
  viewport: Viewport,
  names: LabelNames,
): MapLabel[] {
  const visibleBounds = getVisibleBounds(viewport);
  const candidates = countries
    .filter(country => intersectsBounds(country.bounds, visibleBounds))
    .flatMap(country =>
      hasVisibleRegions(country, viewport.resolution)
        ? createRegionLabels(country, viewport, names)
        : createCountryLabel(country, viewport, names),
    );
  const labels: MapLabel[] = [];
  const occupiedBounds: Bounds[] = [];
  for (const label of candidates.sort(
    (first, second) => second.fontSize - first.fontSize,
  )) {
    const bounds = getLabelBounds(label);
    if (!occupiedBounds.some(other => intersectsBounds(bounds, other))) {
      labels.push(label);
      occupiedBounds.push(bounds);
    }
  }
  return labels;
}

function createRegionLabels(
  country: CountryOutline,
  viewport: Viewport,
  {getRegionName}: LabelNames,
): MapLabel[] {
  return country.getRegions().flatMap(region => {
    const {id, labelBox} = region;
    const center = toScreenPoint(labelBox, viewport);
    const text =
      isOnScreen(center, viewport) &&
      fitText(getRegionName(id), region, viewport, REGION_FONT_SIZES);
    return text
      ? [{id, countryIso2: country.id, placement: 'region', ...center, ...text}]
      : [];
  });
}

function createCountryLabel(
  country: CountryOutline,
  viewport: Viewport,
  {getCountryName}: LabelNames,
): MapLabel[] {
  const {id, labelBox} = country;
  const {resolution} = viewport;
  const center = toScreenPoint(labelBox, viewport);
  if (!isOnScreen(center, viewport)) {
    return [];
  }
  const name = getCountryName(id);
  const text = fitText(name, country, viewport, COUNTRY_FONT_SIZES);
  if (text) {
    return [{id, countryIso2: id, placement: 'country', ...center, ...text}];
  }
  if (
    country.dotResolution === null ||
    resolution > MAX_OUTSIDE_LABEL_RESOLUTION
  ) {
    return [];
  }
  const radius = hasDot(country, resolution) ? 0 : labelBox.height / resolution;
  return [
    {
      id,
      countryIso2: id,
      placement: 'outside',
      x: center.x,
      y: center.y + radius + OUTSIDE_LABEL_OFFSET,
      lines: [name],
      fontSize: SMALL_COUNTRY_FONT_SIZE,
    },
  ];
}

/** Returns the largest of `fontSizes` at which `name` fits, on one line or two. */
function fitText(
  name: string,
  {labelBox}: Outline,
  {resolution}: Viewport,
  fontSizes: readonly number[],
): LabelText | undefined {
  const minFontSize = fontSizes[fontSizes.length - 1];
  return fontSizes
    .flatMap(fontSize =>
      [[name], splitInTwo(name)].map(lines => ({lines, fontSize})),
    )
    .find(({lines, fontSize}) => {
      // Only the smallest size may fill the box: a larger one needs room around it.
      const roomFactor = (fontSize / minFontSize) ** 2;
      return (
        estimateWidth(lines, fontSize) * roomFactor <=
          labelBox.width / resolution &&
        lines.length * fontSize * roomFactor * 0.85 <=
          labelBox.height / resolution
      );
    });
}

/** Breaks `name` at the space or after the hyphen that is nearest its middle, if it has one. */
function splitInTwo(name: string): string[] {
  const middle = (name.length - 1) / 2;
  const [index] = Array.from(name.matchAll(/[ -]/g), match => match.index).sort(
    (first, second) => Math.abs(first - middle) - Math.abs(second - middle),
  );
  return index === undefined
    ? [name]
    : [name.slice(0, index + 1).trim(), name.slice(index + 1).trim()];
}

function estimateWidth(lines: readonly string[], fontSize: number): number {
  const widths = lines.map(
    line =>
      line.length *
      (line[0] >= FIRST_WIDE_CHARACTER
        ? WIDE_CHARACTER_WIDTH
        : NARROW_CHARACTER_WIDTH),
  );
  return Math.max(...widths) * fontSize;
}

function getLabelBounds({x, y, lines, fontSize}: MapLabel): Bounds {
  const halfWidth = estimateWidth(lines, fontSize) / 2 + 2;
  const halfHeight = (lines.length * fontSize * LABEL_LINE_HEIGHT_RATIO) / 2;
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}
