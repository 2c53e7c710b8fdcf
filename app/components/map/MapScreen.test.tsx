import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {processColor} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {CITY_IDS} from '../../../dev/profiles/demoProfile';
import {
  layOutMap,
  queryMapShape,
  renderMap,
} from '../../../dev/testing/renderMap';

const FRANCE = {lat: 47, lon: 2.5};
const KOSOVO = {lat: 42.6, lon: 20.9};
const NAGANO = {lat: 36.2, lon: 138};
const BEEN_COLOR = processColor('#FF7F50');
const LAND_COLOR = processColor('#FDFBF8');
const HIDDEN = {includeHiddenElements: true};

function getFill(id) {
  return queryMapShape(id).props.fill?.payload;
}

function getButton(name) {
  return screen.getByRole('button', {name});
}

function getShapeProps() {
  return screen.getAllByTestId(/^map-shape-/, HIDDEN).map(shape => shape.props);
}

function countCityDots() {
  const paths = screen
    .getAllByTestId('map-city-dots', HIDDEN)
    .map(path => path.props.d);
  return paths.join('').split('M').length - 1;
}

describe('marking', () => {
  test('acceptance check 2: tapping France and choosing Been makes the header read 1 / 195 · 0.5%', async () => {
    const {user, tapMap} = await renderMap('FR');

    await tapMap(FRANCE);
    await user.press(getButton('Been'));

    expect(await screen.findByText('1 / 195 · 0.5%')).toBeOnTheScreen();
    expect(getFill('FR')).toBe(BEEN_COLOR);
  });

  test('acceptance check 3: choosing Been again clears France and the count returns to 0', async () => {
    const {user, tapMap} = await renderMap('FR', {
      data: {countries: {FR: 'been'}},
    });

    await tapMap(FRANCE);
    await user.press(getButton('Been'));

    expect(await screen.findByText('0 / 195 · 0.0%')).toBeOnTheScreen();
    expect(getFill('FR')).toBe(LAND_COLOR);
  });

  test('Undo removes the mark from the map', async () => {
    const {user, tapMap} = await renderMap('FR');
    await tapMap(FRANCE);
    await user.press(getButton('Been'));

    await user.press(await screen.findByRole('button', {name: 'Undo'}));

    await waitFor(() => expect(getFill('FR')).toBe(LAND_COLOR));
  });

  test('Undo of a cleared mark restores its first-visited year', async () => {
    const {user, tapMap} = await renderMap('FR', {
      data: {countries: {FR: ['been', 2014]}},
    });
    await tapMap(FRANCE);
    await user.press(getButton('Clear'));
    await screen.findByText('Add year');

    await user.press(await screen.findByRole('button', {name: 'Undo'}));

    expect(await screen.findByText('2014')).toBeOnTheScreen();
  });

  test('a failed write shows an error and leaves the map unchanged', async () => {
    const {user, services, tapMap} = await renderMap('FR');
    await tapMap(FRANCE);
    services.switches.databaseFailure = 'write';

    await user.press(getButton('Been'));

    expect(await screen.findByText(/That couldn.t be saved/)).toBeOnTheScreen();
    expect(getFill('FR')).toBe(LAND_COLOR);
  });

  test('a mark is on the map after a restart', async () => {
    const {user, tapMap, restart} = await renderMap('FR');
    await tapMap(FRANCE);
    await user.press(getButton('Been'));
    await screen.findByText('1 / 195 · 0.5%');

    await restart();
    await layOutMap();

    expect(getFill('FR')).toBe(BEEN_COLOR);
  });

  test('a tap on open ocean opens no sheet', async () => {
    const {tapMap} = await renderMap('FR');

    await tapMap({lat: 48, lon: -25});

    expect(screen.queryByRole('button', {name: 'Been'})).toBeNull();
  });

  test('a long press opens the country', async () => {
    const {longPressMap} = await renderMap('FR');

    await longPressMap(FRANCE);

    expect(await screen.findByText('Paris')).toBeOnTheScreen();
  });
});

describe('regions', () => {
  test('after zooming in, a tap marks the region and not its country', async () => {
    const {user, pinchMap, tapMap} = await renderMap('JP');
    await pinchMap(NAGANO, 5);

    await tapMap(NAGANO);
    await user.press(getButton('Been'));

    expect(
      await screen.findByText('Prefecture · Japan · 1 of 47 visited'),
    ).toBeOnTheScreen();
    expect(getFill('JP-20')).toBe(BEEN_COLOR);
    expect(screen.getByText('0 / 195 · 0.0%')).toBeOnTheScreen();
  });

  test('after a region is marked, "Mark Japan too" marks its country', async () => {
    const {user, pinchMap, tapMap} = await renderMap('JP');
    await pinchMap(NAGANO, 5);
    await tapMap(NAGANO);
    await user.press(getButton('Been'));

    await user.press(
      await screen.findByRole('button', {name: 'Mark Japan too'}),
    );

    expect(await screen.findByText('1 / 195 · 0.5%')).toBeOnTheScreen();
  });

  test('a marked country is a light tint under its regions', async () => {
    const {pinchMap} = await renderMap('JP', {data: {countries: {JP: 'been'}}});

    await pinchMap(NAGANO, 5);

    expect(getFill('JP')).toBe(processColor('#FDDDD0'));
  });
});

describe('disputed territories', () => {
  const options = {
    settings: {showDisputed: false},
    data: {countries: {XK: 'been'}},
  };

  test('a hidden territory is neutral land despite its mark', async () => {
    await renderMap('FR', options);

    expect(getFill('XK')).toBe(LAND_COLOR);
  });

  test('a tap on a hidden territory opens no sheet', async () => {
    const {tapMap} = await renderMap('FR', options);

    await tapMap(KOSOVO);

    expect(screen.queryByRole('button', {name: 'Been'})).toBeNull();
  });

  test('a tap on a shown territory opens its sheet', async () => {
    const {tapMap} = await renderMap('FR');

    await tapMap(KOSOVO);

    expect(screen.getByText('Europe · Disputed territory')).toBeOnTheScreen();
  });
});

describe('controls', () => {
  test('a filter chip leaves only its status coloured', async () => {
    const {user} = await renderMap('FR', {
      data: {countries: {FR: 'been', DE: 'lived'}},
    });

    await user.press(getButton('Been 1'));

    expect([getFill('FR'), getFill('DE')]).toEqual([BEEN_COLOR, LAND_COLOR]);
  });

  test('the map opens over the region of the device', async () => {
    await renderMap('AU');

    expect(screen.getByText('Australia', HIDDEN)).toBeOnTheScreen();
    expect(queryMapShape('FR')).toBeUndefined();
  });

  test('the globe button brings the other side of the world into view', async () => {
    const {user} = await renderMap('AU');

    await user.press(getButton('Show the whole world'));

    await waitFor(() => expect(queryMapShape('FR')).toBeDefined());
  });

  test('a screen reader opens the checklist by activating the map', async () => {
    await renderMap('FR');

    fireEvent(screen.getByLabelText('World map'), 'accessibilityAction', {
      nativeEvent: {actionName: 'activate'},
    });

    expect(
      await screen.findByRole('heading', {name: 'Country checklist'}),
    ).toBeOnTheScreen();
  });

  test("VoiceOver's double tap on the map opens the checklist", async () => {
    await renderMap('FR');

    fireEvent(screen.getByLabelText('World map'), 'accessibilityTap');

    expect(
      await screen.findByRole('heading', {name: 'Country checklist'}),
    ).toBeOnTheScreen();
  });

  test('the filter chips replace the hint of an empty map after the first mark', async () => {
    const {user, tapMap} = await renderMap('FR');
    const hint = screen.getByText('Tap a country to mark it');

    await tapMap(FRANCE);
    await user.press(getButton('Want'));

    expect(
      await screen.findByRole('button', {name: 'Want 1'}),
    ).toBeOnTheScreen();
    expect(hint).not.toBeOnTheScreen();
  });

  test('a marked city is a dot', async () => {
    await renderMap('FR', {data: {cities: {[CITY_IDS.paris]: 'been'}}});

    await waitFor(() => expect(countCityDots()).toBe(1));
  });
});

// React gives a host element a new props object each time that it renders.
describe('rendering', () => {
  test('a mark renders only its own shape, once in each layer', async () => {
    const {user, tapMap} = await renderMap('FR');
    await tapMap(FRANCE);
    const previousProps = new Set(getShapeProps());

    await user.press(getButton('Been'));
    await screen.findByText('1 / 195 · 0.5%');

    const renderedIds = getShapeProps()
      .filter(props => !previousProps.has(props))
      .map(props => props.testID);
    expect(renderedIds).toEqual(['map-shape-FR', 'map-shape-FR']);
  });

  test('a pinch renders nothing until the last finger lifts', async () => {
    await renderMap('FR');
    const layerProps = screen.getByTestId('map-detail-layer', HIDDEN).props;

    await act(async () =>
      fireGestureHandler(
        getByGestureTestId('map-pinch'),
        [1, 2, 3].map(scale => ({
          state: State.ACTIVE,
          scale,
          focalX: 200,
          focalY: 400,
        })),
      ),
    );

    expect(screen.getByTestId('map-detail-layer', HIDDEN).props).toBe(
      layerProps,
    );
  });
});
