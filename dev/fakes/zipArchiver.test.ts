import {strToU8, zipSync} from 'fflate';

import {createNodeFileSystem} from '../testing/nodeFileSystem';
import {createZipArchiver} from './zipArchiver';

async function extractBytes(archive) {
  const fileSystem = createNodeFileSystem();
  const archivePath = `${fileSystem.cacheDirectory}/input.zip`;
  await fileSystem.appendBytes(archivePath, archive);
  await createZipArchiver(fileSystem).extractArchive(
    archivePath,
    `${fileSystem.cacheDirectory}/output`,
  );
}

test('extractArchive restores the nested files of createArchive', async () => {
  const fileSystem = createNodeFileSystem();
  const archiver = createZipArchiver(fileSystem);
  const {documentDirectory, cacheDirectory} = fileSystem;
  await fileSystem.createDirectory(`${documentDirectory}/photos`);
  await fileSystem.writeText(`${documentDirectory}/photos/é.txt`, 'content');

  await archiver.createArchive(documentDirectory, `${cacheDirectory}/a.zip`);
  await archiver.extractArchive(`${cacheDirectory}/a.zip`, cacheDirectory);

  expect(await fileSystem.readText(`${cacheDirectory}/photos/é.txt`)).toBe(
    'content',
  );
});

test('extractArchive rejects a corrupt entry', async () => {
  const archive = zipSync({'a.txt': strToU8('content')}, {level: 0});
  archive[Buffer.from(archive).indexOf('content')] = 0;

  await expect(extractBytes(archive)).rejects.toThrow('wrong CRC-32');
});

test('extractArchive rejects an entry outside outputDirectory', async () => {
  const archive = zipSync({'../a.txt': strToU8('content')});

  await expect(extractBytes(archive)).rejects.toThrow('leaves');
});
