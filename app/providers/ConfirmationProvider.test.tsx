import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {renderComponent} from '../../dev/testing/renderComponent';
import {Button} from '../ui/Button';
import {useConfirmation} from './ConfirmationProvider';

const OPTIONS = {title: 'Delete this trip?', message: '', confirmLabel: 'Yes'};

function DeleteButton({onResult}) {
  const requestConfirmation = useConfirmation();
  return (
    <Button
      label="Delete"
      onPress={() => requestConfirmation(OPTIONS).then(onResult)}
    />
  );
}

async function openConfirmation() {
  const onResult = jest.fn();
  await renderComponent(<DeleteButton onResult={onResult} />);
  await userEvent.press(screen.getByText('Delete'));
  return onResult;
}

test('the confirm button resolves the request to true', async () => {
  const onResult = await openConfirmation();

  await userEvent.press(screen.getByRole('button', {name: 'Yes'}));

  expect(onResult.mock.calls).toEqual([[true]]);
});

test("Android's back button declines the request", async () => {
  const onResult = await openConfirmation();

  // A native modal receives the back button as this event.
  await act(async () =>
    fireEvent(screen.getByText(OPTIONS.title), 'requestClose'),
  );

  expect(onResult.mock.calls).toEqual([[false]]);
});

test('a second request declines the first', async () => {
  const onResult = await openConfirmation();

  await userEvent.press(
    screen.getByText('Delete', {includeHiddenElements: true}),
  );

  expect(onResult.mock.calls).toEqual([[false]]);
});
