import {screen} from '@testing-library/react-native';

import {renderComponent} from '../../dev/testing/renderComponent';
import {LoadingState} from './LoadingState';

test('the spinner has its label in the prop that the native view reads', async () => {
  await renderComponent(<LoadingState />);

  expect(screen.getByLabelText('Loading')).toHaveProp('accessibilityLabel');
});
