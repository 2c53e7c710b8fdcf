import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createSeededServices} from '../../../dev/testing/createSeededServices';
import {RootProviders} from '../../providers/RootProviders';
import {AndroidDatePicker} from './AndroidDatePicker';
import {IosDatePicker} from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const {View: MockView} = require('react-native');
  return {
    __esModule: true,
    default: props => <MockView testID="calendar" {...props} />,
    DateTimePickerAndroid: {
      open: jest.fn(),
      dismiss: jest.fn(async () => true),
    },
  };
});

const PICKED_DATE = new Date('2025-03-10T12:00:00Z');

async function renderPicker(DatePicker) {
  const services = await createSeededServices();
  const props = {
    label: 'Start date',
    value: '2025-03-01',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  const createTree = overrides => (
    <SafeAreaProvider>
      <RootProviders services={services}>
        <View testID="form" />
        <DatePicker {...props} {...overrides} />
      </RootProviders>
    </SafeAreaProvider>
  );
  render(createTree());
  await screen.findByTestId('form');
  return {
    ...props,
    updateProps: overrides => screen.rerender(createTree(overrides)),
  };
}

describe('AndroidDatePicker', () => {
  beforeEach(() => {
    DateTimePickerAndroid.open.mockClear();
    DateTimePickerAndroid.dismiss.mockClear();
  });

  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('opens on value in UTC', async () => {
    await renderPicker(AndroidDatePicker);

    expect(getDialogOptions()).toMatchObject({
      value: new Date('2025-03-01T12:00:00Z'),
      timeZoneName: 'UTC',
    });
  });

  test('confirms the picked date through the latest onConfirm', async () => {
    const {updateProps} = await renderPicker(AndroidDatePicker);
    const onConfirm = jest.fn();
    updateProps({onConfirm});

    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect(onConfirm).toHaveBeenCalledWith('2025-03-10');
  });

  test('does not reopen the dialog when a callback changes', async () => {
    const {updateProps} = await renderPicker(AndroidDatePicker);

    updateProps({onCancel: jest.fn()});

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('cancels when the dialog is dismissed', async () => {
    const {onCancel} = await renderPicker(AndroidDatePicker);

    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', async () => {
    await renderPicker(AndroidDatePicker);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  test("shows the calendar in the app's language and in UTC", async () => {
    await renderPicker(IosDatePicker);

    expect(screen.getByTestId('calendar').props).toMatchObject({
      locale: 'en',
      timeZoneName: 'UTC',
    });
  });

  test('confirms only the date that is selected when Done is pressed', async () => {
    const {onConfirm} = await renderPicker(IosDatePicker);

    fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, PICKED_DATE);
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onConfirm.mock.calls).toEqual([['2025-03-10']]);
  });
});
