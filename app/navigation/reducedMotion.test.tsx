import {act, screen, waitFor} from '@testing-library/react-native';
import {Animated, Modal, ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {renderApp} from '../../dev/testing/renderApp';
import {renderComponent} from '../../dev/testing/renderComponent';
import {showSnackbar} from '../providers/SnackbarProvider';
import {Dialog} from '../ui/Dialog';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function getTopScreenAnimation() {
  return screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.stackAnimation;
}

describe.each([
  {
    isMotionReduced: false,
    pushAnimation: 'default',
    editorAnimation: 'slide_from_bottom',
    dialogAnimation: 'fade',
    snackbarSpringCount: 1,
    isScrollAnimated: true,
  },
  {
    isMotionReduced: true,
    pushAnimation: 'fade',
    editorAnimation: 'fade',
    dialogAnimation: 'none',
    snackbarSpringCount: 0,
    isScrollAnimated: false,
  },
])(
  'when isMotionReduced is $isMotionReduced',
  ({isMotionReduced, ...expected}) => {
    beforeEach(() => {
      jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    });

    test(`a pushed screen has the animation ${expected.pushAnimation}`, async () => {
      const {user} = await renderApp();

      await user.press(screen.getByRole('button', {name: 'Settings'}));

      expect(getTopScreenAnimation() ?? 'default').toBe(expected.pushAnimation);
    });

    test(`an editor has the animation ${expected.editorAnimation}`, async () => {
      const {user} = await renderApp({profile: 'demo'});
      await user.press(screen.getByRole('tab', {name: 'Trips'}));

      await user.press(await screen.findByRole('button', {name: 'New trip'}));

      expect(getTopScreenAnimation()).toBe(expected.editorAnimation);
    });

    test(`a dialog has the animation ${expected.dialogAnimation}`, async () => {
      await renderComponent(<Dialog title="Delete?" onClose={jest.fn()} />);

      expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(
        expected.dialogAnimation,
      );
    });

    test(`a snackbar has a spring animation count of ${expected.snackbarSpringCount}`, async () => {
      await renderComponent(null);
      const spring = jest.spyOn(Animated, 'spring').mockClear();

      act(() => showSnackbar('Cleared'));

      expect(spring).toHaveBeenCalledTimes(expected.snackbarSpringCount);
    });

    test(`a press of the selected tab scrolls to the top with animated ${expected.isScrollAnimated}`, async () => {
      const {user} = await renderApp({profile: 'demo'});
      await user.press(screen.getByRole('tab', {name: 'Trips'}));
      await screen.findByText('Autumn in Japan');

      await user.press(screen.getByRole('tab', {name: 'Trips'}));

      await waitFor(() =>
        expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
          expect.objectContaining({y: 0, animated: expected.isScrollAnimated}),
        ),
      );
    });
  },
);
