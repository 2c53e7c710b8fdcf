import {
  createBounds,
  intersectsBounds,
  type Bounds,
  type Point,
} from '../geometry/bounds';
import {isOnScreen, toScreenPoint, type Viewport} from '../geometry/camera';
import {projectCoordinates, WORLD_WIDTH} from '../geometry/projection';
import type {City} from '../places';
import {estimateTextWidth} from './wrapText';

export const CITY_LABEL_FONT_SIZE = 8;
export const CITY_LABEL_HEIGHT = 14;
const HORIZONTAL_PADDING = 10;
const DOT_RADIUS = 4;
/** The distance from the centre of a dot to its label. */
const OFFSET = 6;

type LabelledCity = Pick<City, 'name' | 'lat' | 'lon'>;

/** `x` and `y` are the top left corner. */
export interface CityLabel extends Point {
  name: string;
  width: number;
}

/** A viewport across the antimeridian shows the nearest copy of the world. */
function getDotPosition(city: LabelledCity, viewport: Viewport): Point {
  const {x, y} = projectCoordinates(city);
  const offset = Math.round((viewport.x - x) / WORLD_WIDTH) * WORLD_WIDTH;
  return toScreenPoint({x: x + offset, y}, viewport);
}

function getLabelBounds({x, y, width}: CityLabel): Bounds {
  return [x, y, x + width, y + CITY_LABEL_HEIGHT];
}

/** Returns a label for each of `cities` that fits beside its dot, clear of other labels and dots. */
export function layOutCityLabels(
  cities: readonly LabelledCity[],
  viewport: Viewport,
): CityLabel[] {
  const dots = cities.map(city => getDotPosition(city, viewport));
  const occupiedBounds = dots.map(dot => createBounds(dot, DOT_RADIUS));
  const canPlaceLabel = (label: CityLabel): boolean => {
    const bounds = getLabelBounds(label);
    return (
      isOnScreen(label, viewport) &&
      isOnScreen({x: bounds[2], y: bounds[3]}, viewport) &&
      !occupiedBounds.some(other => intersectsBounds(bounds, other))
    );
  };

  const labels: CityLabel[] = [];
  for (const [index, {name}] of cities.entries()) {
    const {x, y} = dots[index];
    const width =
      estimateTextWidth(name) * CITY_LABEL_FONT_SIZE + HORIZONTAL_PADDING;
    const label = [
      {x: x + OFFSET, y: y - CITY_LABEL_HEIGHT / 2},
      {x: x - OFFSET - width, y: y - CITY_LABEL_HEIGHT / 2},
      {x: x - width / 2, y: y - OFFSET - CITY_LABEL_HEIGHT},
      {x: x - width / 2, y: y + OFFSET},
    ]
      .map(position => ({...position, name, width}))
      .find(canPlaceLabel);
    if (label) {
      labels.push(label);
      occupiedBounds.push(getLabelBounds(label));
    }
  }
  return labels;
}
