import {screen, userEvent} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {renderComponent} from '../../dev/testing/renderComponent';
import {SegmentedControl} from './SegmentedControl';

const OPTIONS = [
  {value: 'open', label: 'Open'},
  {value: 'done', label: 'Done'},
];

function renderControl({fontScale = 1, onChange = jest.fn()} = {}) {
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale}});
  return renderComponent(
    <SegmentedControl options={OPTIONS} value="open" onChange={onChange} />,
  );
}

/** `getByRole` finds only focusable elements, and a group is not one. */
function getGroup() {
  return screen.root.find(
    node => node.type === 'View' && node.props.role === 'radiogroup',
  );
}

test('only the segment of `value` is checked', async () => {
  await renderControl();

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    'Open',
  );
});

test("a press reports the segment's value", async () => {
  const onChange = jest.fn();
  await renderControl({onChange});

  await userEvent.press(screen.getByRole('radio', {name: 'Done'}));

  expect(onChange.mock.calls).toEqual([['done']]);
});

test('the segments stay on one line at the default text size', async () => {
  await renderControl({fontScale: 1});

  expect(getGroup()).not.toHaveStyle({flexWrap: 'wrap'});
});

test('the segments wrap at 200% text', async () => {
  await renderControl({fontScale: 2});

  expect(getGroup()).toHaveStyle({flexWrap: 'wrap'});
});
