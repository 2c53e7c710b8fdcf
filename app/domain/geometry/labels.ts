import {
  createBounds,
  intersectsBounds,
  type Bounds,
  type Point,
} from './bounds';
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
import {getDotRadius} from './scene';

export const LABEL_LINE_HEIGHT_RATIO = 1.2;

const COUNTRY_FONT_SIZES = [12, 11, 10];
const REGION_FONT_SIZES = [12, 10];
const SMALL_COUNTRY_FONT_SIZE = 10;
/** At and below this resolution, a country that is smaller than its name has the name beside it. */
const MAX_OUTSIDE_LABEL_RESOLUTION = 200;
const MAX_OUTSIDE_LINE_LENGTH = 16;
/** In points. */
const OUTSIDE_LABEL_GAP = 4;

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

/** The positions of one label, in order of preference. */
type LabelOptions = readonly MapLabel[];

/**
 * Returns the labels that fit in `viewport` and cover no other label and none of `cityDots`,
 * which are screen points. A label outside its country also avoids the dots of small countries.
 */
export function layOutLabels(
  countries: readonly CountryOutline[],
  viewport: Viewport,
  names: LabelNames,
  cityDots: readonly Point[],
): MapLabel[] {
  const visibleBounds = getVisibleBounds(viewport);
  const visibleCountries = countries.filter(country =>
    intersectsBounds(country.bounds, visibleBounds),
  );
  const dotBounds = visibleCountries
    .filter(country => hasDot(country, viewport.resolution))
    .map(({labelBox}) =>
      createBounds(
        toScreenPoint(labelBox, viewport),
        getDotRadius(viewport.resolution),
      ),
    );
  const candidates = visibleCountries
    .flatMap((country): LabelOptions[] =>
      hasVisibleRegions(country, viewport.resolution)
        ? country
            .getRegions()
            .map(region =>
              createRegionLabelOptions(region, country.id, viewport, names),
            )
        : [createCountryLabelOptions(country, viewport, names)],
    )
    .filter(options => options.length > 0)
    .sort(([first], [second]) => second.fontSize - first.fontSize);

  const labels: MapLabel[] = [];
  const occupiedBounds = cityDots.map(point => createBounds(point));
  for (const options of candidates) {
    const label = options.find(
      option =>
        !overlapsAny(option, occupiedBounds) &&
        !(option.placement === 'outside' && overlapsAny(option, dotBounds)),
    );
    if (label) {
      labels.push(label);
      occupiedBounds.push(getLabelBounds(label));
    }
  }
  return labels;
}

function overlapsAny(label: MapLabel, boundsList: readonly Bounds[]): boolean {
  const bounds = getLabelBounds(label);
  return boundsList.some(other => intersectsBounds(bounds, other));
}

function createRegionLabelOptions(
  region: Outline,
  countryIso2: string,
  viewport: Viewport,
  {getRegionName}: LabelNames,
): LabelOptions {
  const {id, labelBox} = region;
  const center = toScreenPoint(labelBox, viewport);
  const text =
    isOnScreen(center, viewport) &&
    fitText(getRegionName(id), region, viewport, REGION_FONT_SIZES);
  return text
    ? createInsideOptions(
        {id, countryIso2, placement: 'region', ...center, ...text},
        labelBox.height / viewport.resolution,
      )
    : [];
}

/** Returns `label`, and copies above and below it if `boxHeight`, in points, has room for them. */
function createInsideOptions(label: MapLabel, boxHeight: number): LabelOptions {
  const textHeight = label.lines.length * label.fontSize;
  const offsets = boxHeight >= 1.8 * textHeight ? [0, -1, 1] : [0];
  return offsets.map(offset => ({...label, y: label.y + offset * textHeight}));
}

function createCountryLabelOptions(
  country: CountryOutline,
  viewport: Viewport,
  {getCountryName}: LabelNames,
): LabelOptions {
  const {id, labelBox} = country;
  const {resolution} = viewport;
  const center = toScreenPoint(labelBox, viewport);
  if (!isOnScreen(center, viewport)) {
    return [];
  }
  const name = getCountryName(id);
  const text = fitText(name, country, viewport, COUNTRY_FONT_SIZES);
  if (text) {
    return createInsideOptions(
      {id, countryIso2: id, placement: 'country', ...center, ...text},
      labelBox.height / resolution,
    );
  }
  if (
    country.dotResolution === null ||
    resolution > MAX_OUTSIDE_LABEL_RESOLUTION
  ) {
    return [];
  }
  const lines =
    name.length > MAX_OUTSIDE_LINE_LENGTH ? splitInTwo(name) : [name];
  const fontSize = SMALL_COUNTRY_FONT_SIZE;
  const radius = hasDot(country, resolution)
    ? getDotRadius(resolution)
    : Math.max(labelBox.width, labelBox.height) / 2 / resolution;
  const offsetX =
    radius + OUTSIDE_LABEL_GAP + estimateWidth(lines, fontSize) / 2;
  const offsetY = radius + OUTSIDE_LABEL_GAP + (lines.length * fontSize) / 2;
  return [
    {x: center.x, y: center.y + offsetY},
    {x: center.x + offsetX, y: center.y},
    {x: center.x - offsetX, y: center.y},
    {x: center.x, y: center.y - offsetY},
  ].map(position => ({
    id,
    countryIso2: id,
    placement: 'outside',
    ...position,
    lines,
    fontSize,
  }));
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
      // Only the smallest size may fill the box: a larger one needs padding.
      const paddingFactor = (fontSize / minFontSize) ** 2;
      return (
        estimateWidth(lines, fontSize) * paddingFactor <=
          labelBox.width / resolution &&
        lines.length * fontSize * paddingFactor * 0.85 <=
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
