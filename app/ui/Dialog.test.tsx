import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {LocaleProvider} from '../providers/LocaleProvider';
import {Dialog} from './Dialog';

function createDialog(title) {
  return (
    <LocaleProvider locale="en">
      <Dialog title={title} onClose={jest.fn()} />
    </LocaleProvider>
  );
}

test('an open dialog announces a new title', () => {
  const {rerender} = render(createDialog('Backing up'));

  rerender(createDialog('Replace your backup?'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Replace your backup?',
  );
});
