import {isDeepStrictEqual} from 'node:util';

import {
  catchFailure,
  createBackupDevice,
  createControl,
  createSignedInDevice,
  listFiles,
  normalizeUserData,
  readNormalizedUserData,
  startTestServer,
} from '../../../dev/testing/backupDevice';
import {ICELAND_DATA, JAPAN_DATA} from '../../../dev/testing/backupSamples';
import {FAULT_MODES, injectStepFault} from '../../../dev/testing/stepFaults';
import {openPhotoDirectory, startPhotoCleanup} from '../photos/photoFiles';
import {getSettings} from '../storage/settingsRepository';
import {backUpToCloud} from './backUpToCloud';
import {restoreFromCloud} from './restoreArchive';
import {removeBackupTemporaryFiles} from './temporaryFiles';

async function createSecondDevice(firstDevice, userData) {
  const device = await createBackupDevice(
    userData,
    firstDevice.backupServerUrl,
  );
  await device.keychain.setSession(await firstDevice.keychain.getSession());
  return device;
}

async function runStartupCleanup({database, fileSystem}) {
  await removeBackupTemporaryFiles(fileSystem);
  startPhotoCleanup(fileSystem, database);
  await openPhotoDirectory(fileSystem);
}

async function identifyData(device) {
  const userData = await readNormalizedUserData(device);
  if (isDeepStrictEqual(userData, normalizeUserData(JAPAN_DATA))) {
    return 'japan';
  }
  return isDeepStrictEqual(userData, normalizeUserData(ICELAND_DATA))
    ? 'iceland'
    : 'mixed';
}

/**
 * Runs `operation` once for each of its steps, with a fault at that step, on a
 * new device that holds ICELAND_DATA while the server holds JAPAN_DATA.
 */
async function runWithEachFault(operation, faultMode) {
  const server = await startTestServer();
  const otherDevice = await createSignedInDevice(server, JAPAN_DATA);
  const results = [];
  for (let faultIndex = 0; ; faultIndex++) {
    await backUpToCloud(otherDevice, createControl());
    const device = await createSecondDevice(otherDevice, ICELAND_DATA);
    const faulty = await injectStepFault(device, faultMode, faultIndex);

    const failure = await catchFailure(
      operation(faulty.context, createControl()),
    );
    await faulty.closeConnection();
    await runStartupCleanup(device);

    if (faulty.getFailedStep() === null) {
      return results;
    }
    const emptyDevice = await createSecondDevice(otherDevice);
    await restoreFromCloud(emptyDevice, createControl());
    results.push({
      failedStep: faulty.getFailedStep(),
      outcome: [
        failure === null ? 'resolved' : 'rejected',
        `device=${await identifyData(device)}`,
        `files=${listFiles(device.fileSystem.documentDirectory).length}`,
        `server=${await identifyData(emptyDevice)}`,
        `recorded=${(await getSettings(device.database)).lastBackupAt !== null}`,
      ].join(' '),
    });
  }
}

function findUnexpectedResults(results, expectedOutcomes) {
  return results.filter(({outcome}) => !expectedOutcomes.includes(outcome));
}

test.each(FAULT_MODES)(
  '%s at any step of a backup leaves the device unchanged and a whole backup on the server',
  async faultMode => {
    const results = await runWithEachFault(backUpToCloud, faultMode);

    expect(results.length).toBeGreaterThan(25);
    expect(
      findUnexpectedResults(results, [
        'rejected device=iceland files=1 server=japan recorded=false',
        'resolved device=iceland files=1 server=iceland recorded=true',
      ]),
    ).toEqual([
      // The upload is complete by then, and only its record is in question.
      {
        failedStep: expect.stringMatching(/^UPDATE settings/),
        outcome: expect.stringMatching(
          /^rejected device=iceland files=1 server=iceland/,
        ),
      },
    ]);
  },
);

test.each(FAULT_MODES)(
  '%s at any step of a restore leaves the old data whole or the new data whole',
  async faultMode => {
    const results = await runWithEachFault(restoreFromCloud, faultMode);

    expect(results.length).toBeGreaterThan(40);
    expect(
      findUnexpectedResults(results, [
        'rejected device=iceland files=1 server=japan recorded=false',
        'resolved device=japan files=2 server=japan recorded=true',
        // COMMIT took effect and still reported an error.
        'rejected device=japan files=2 server=japan recorded=true',
      ]),
    ).toEqual([]);
  },
);
