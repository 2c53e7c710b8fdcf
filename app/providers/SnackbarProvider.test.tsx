import {act, screen} from '@testing-library/react-native';
import {View} from 'react-native';

import {createTestServices} from '../../dev/testing/createTestServices';
import {renderComponent} from '../../dev/testing/renderComponent';
import {showSnackbar} from './SnackbarProvider';

async function showSnackbarAndWait({isScreenReaderEnabled, durationMs}) {
  const services = createTestServices();
  services.device.isScreenReaderEnabled = isScreenReaderEnabled;
  await renderComponent(<View />, services);
  jest.useFakeTimers();
  act(() => showSnackbar('Cleared', [{label: 'Undo', onPress: jest.fn()}]));
  act(() => jest.advanceTimersByTime(durationMs));
  jest.useRealTimers();
}

test('a snackbar closes after 6 seconds', async () => {
  await showSnackbarAndWait({isScreenReaderEnabled: false, durationMs: 6000});

  expect(screen.queryByText('Undo')).toBeNull();
});

test('with a screen reader, Undo is still there after 29 seconds', async () => {
  await showSnackbarAndWait({isScreenReaderEnabled: true, durationMs: 29000});

  expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});
