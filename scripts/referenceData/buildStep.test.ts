import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runBuildStep} from './buildStep';

let directory;
let recordPath;
let outputPath;
let buildOutputs;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'buildStep-'));
  recordPath = path.join(directory, 'record.json');
  outputPath = path.join(directory, 'output.txt');
  buildOutputs = jest.fn(() => {
    writeFileSync(outputPath, '');
    return [outputPath];
  });
  runBuildStep(recordPath, 'first', buildOutputs);
  buildOutputs.mockClear();
});

afterEach(() => rmSync(directory, {recursive: true}));

test('skips a step whose inputs are unchanged', () => {
  runBuildStep(recordPath, 'first', buildOutputs);

  expect(buildOutputs).not.toHaveBeenCalled();
});

test('runs a step whose inputs changed', () => {
  runBuildStep(recordPath, 'second', buildOutputs);

  expect(buildOutputs).toHaveBeenCalledTimes(1);
});

test('runs a step whose output was deleted', () => {
  rmSync(outputPath);

  runBuildStep(recordPath, 'first', buildOutputs);

  expect(buildOutputs).toHaveBeenCalledTimes(1);
});

test('runs a step with the earlier inputs after a failed run', () => {
  buildOutputs.mockImplementationOnce(() => {
    throw new Error('disk full');
  });
  expect(() => runBuildStep(recordPath, 'second', buildOutputs)).toThrow(
    'disk full',
  );

  runBuildStep(recordPath, 'first', buildOutputs);

  expect(buildOutputs).toHaveBeenCalledTimes(2);
});
