import {getDocumentAsync} from 'expo-document-picker';

import {documentPicker} from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/nativeLibraries/reactNativeFs'),
);
jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));

test("pickDocument returns the copy's decoded path and the original name", async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{uri: 'file:///cache/My%20Files/4711.csv', name: 'Länder.csv'}],
  });

  expect(await documentPicker.pickDocument()).toEqual({
    path: '/cache/My Files/4711.csv',
    name: 'Länder.csv',
  });
});

test('pickDocument returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await documentPicker.pickDocument()).toBeNull();
});
