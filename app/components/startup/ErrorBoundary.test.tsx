import {render, screen, userEvent} from '@testing-library/react-native';
import {Text} from 'react-native';

import {LocaleProvider} from '../../providers/LocaleProvider';
import {ErrorBoundary} from './ErrorBoundary';

test('Retry renders the children again after one of them throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isFailing = true;
  function Child() {
    if (isFailing) {
      throw new Error('render failure');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <LocaleProvider locale="en">
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </LocaleProvider>,
  );
  isFailing = false;

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
