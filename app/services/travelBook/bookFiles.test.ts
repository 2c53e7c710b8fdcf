import {createTestServices} from '../../../dev/testing/createTestServices';
import {PRINT_TIMEOUT_MS, printBook} from './bookFiles';

const REQUEST = {html: '<p>', fileName: 'a', pageWidth: 595, pageHeight: 842};

afterEach(() => jest.useRealTimers());

test('a new book replaces the previous one', async () => {
  const services = createTestServices();
  const previousPath = await printBook(services, REQUEST);

  await printBook(services, {...REQUEST, fileName: 'b'});

  expect(await services.fileSystem.exists(previousPath)).toBe(false);
});

test('a conversion that never ends times out', async () => {
  const services = createTestServices();
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  services.pdfGenerator.generatePdf = () =>
    new Promise(() =>
      setImmediate(() => jest.advanceTimersByTime(PRINT_TIMEOUT_MS)),
    );

  await expect(printBook(services, REQUEST)).rejects.toThrow('timed out');
});
