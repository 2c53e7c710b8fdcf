import Share from 'react-native-share';

import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('shareFile passes the path as an encoded file URI', async () => {
  Share.open.mockResolvedValue({success: true});

  await shareSheet.shareFile('/cache/Peru #1.pdf', 'application/pdf');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///cache/Peru%20%231.pdf',
      type: 'application/pdf',
    }),
  );
});

test('shareFile resolves when the user cancels', async () => {
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  });

  await expect(
    shareSheet.shareFile('/cache/trips.csv', 'text/csv'),
  ).resolves.toBeUndefined();
});
