import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import type {ReactTestInstance} from 'react-test-renderer';

import {getOpeningCamera} from '../../app/components/map/cameraPresets';
import type {Point} from '../../app/domain/geometry/bounds';
import {toScreenPoint} from '../../app/domain/geometry/camera';
import {projectCoordinates} from '../../app/domain/geometry/projection';
import type {Coordinates} from '../../app/domain/places';
import {renderApp, type RenderAppOptions, type RenderedApp} from './renderApp';

const MAP_SIZE = {width: 390, height: 760};

export interface RenderedMap extends RenderedApp {
  /** `coordinates` are located on the map as it opened, or as a pinch around them left it. */
  tapMap(coordinates: Coordinates): Promise<void>;
  longPressMap(coordinates: Coordinates): Promise<void>;
  pinchMap(coordinates: Coordinates, scale: number): Promise<void>;
}

/** Gives the map a size, without which it draws nothing: Jest has no layout engine. */
export async function layOutMap(): Promise<void> {
  const mapScreen = await screen.findByTestId('map-screen');
  await act(async () =>
    fireEvent(mapScreen, 'layout', {nativeEvent: {layout: MAP_SIZE}}),
  );
  // The map's query for city positions reports in the next timer task.
  await act(() => new Promise(resolve => setTimeout(resolve)));
}

/** Returns the first path that draws `id`, a country's code or a region's id, in the detail layer. */
export function queryMapShape(id: string): ReactTestInstance | undefined {
  const options = {includeHiddenElements: true};
  return within(
    screen.getByTestId('map-detail-layer', options),
  ).queryAllByTestId(`map-shape-${id}`, options)[0];
}

/** Renders the app with its map open over the country `regionCode`. */
export async function renderMap(
  regionCode: string,
  options: RenderAppOptions = {},
): Promise<RenderedMap> {
  const app = await renderApp({
    ...options,
    switches: {...options.switches, regionCode},
  });
  await layOutMap();
  const viewport = {...getOpeningCamera(regionCode, MAP_SIZE), ...MAP_SIZE};
  const getScreenPoint = (coordinates: Coordinates): Point =>
    toScreenPoint(projectCoordinates(coordinates), viewport);
  const pressMap = (testId: string, coordinates: Coordinates): Promise<void> =>
    act(async () =>
      fireGestureHandler(getByGestureTestId(testId), [
        {state: State.ACTIVE, ...getScreenPoint(coordinates)},
      ]),
    );

  return {
    ...app,
    tapMap: coordinates => pressMap('map-tap', coordinates),
    longPressMap: coordinates => pressMap('map-long-press', coordinates),
    pinchMap: (coordinates, scale) =>
      act(async () => {
        const {x: focalX, y: focalY} = getScreenPoint(coordinates);
        fireGestureHandler(getByGestureTestId('map-pinch'), [
          {state: State.ACTIVE, scale: 1, focalX, focalY},
          {state: State.ACTIVE, scale, focalX, focalY},
        ]);
        // Lifting the last finger ends the pan that accompanies every pinch.
        fireGestureHandler(getByGestureTestId('map-pan'), [
          {state: State.END, velocityX: 0, velocityY: 0},
        ]);
      }),
  };
}
