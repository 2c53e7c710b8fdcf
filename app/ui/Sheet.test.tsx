import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, DeviceEventEmitter, Platform} from 'react-native';

import {renderComponent} from '../../dev/testing/renderComponent';
import {ListSheet} from './ListSheet';
import {Sheet} from './Sheet';

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('a sheet announces its title', async () => {
  await renderComponent(<Sheet title="France" onClose={jest.fn()} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'France',
  );
});

describe.each([
  ['Sheet', Sheet],
  ['ListSheet', ListSheet],
])('%s', (_name, Component) => {
  test("VoiceOver's escape gesture closes it", async () => {
    const onClose = jest.fn();
    await renderComponent(<Component title="Countries" onClose={onClose} />);

    fireEvent(screen.getByText('Countries'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('the view with the escape handler is not flattened', async () => {
    const onClose = jest.fn();

    await renderComponent(<Component title="Countries" onClose={onClose} />);

    expect(
      screen.UNSAFE_getByProps({onAccessibilityEscape: onClose}),
    ).toHaveProperty('props.collapsable', false);
  });
});

if (Platform.OS === 'android') {
  test.each([
    ['Sheet', Sheet],
    ['ListSheet', ListSheet],
  ])('the back button closes a %s', async (_name, Component) => {
    const onClose = jest.fn();
    await renderComponent(<Component title="Countries" onClose={onClose} />);

    await pressBackButton();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('the back button leaves the lower of two sheets open', async () => {
    const closeLowerSheet = jest.fn();
    await renderComponent(
      <>
        <Sheet title="Lower" onClose={closeLowerSheet} />
        <Sheet title="Upper" onClose={jest.fn()} />
      </>,
    );

    await pressBackButton();

    expect(closeLowerSheet).not.toHaveBeenCalled();
  });
}
