// Usage: runOnPhone.ts android|ios [options of `expo run`]
import {spawnSync} from 'node:child_process';

import {buildMissingReferenceData} from './nativeChecks/developmentData';
import {PLATFORMS} from './nativeChecks/projectFiles';

async function runOnPhone([platform, ...options]: string[]): Promise<void> {
  if (!PLATFORMS.some(name => name === platform)) {
    throw new Error(`platform must be android or ios, but is ${platform}`);
  }
  await buildMissingReferenceData();
  const {status} = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), `run:${platform}`, ...options],
    {
      stdio: 'inherit',
      // Without EXPO_NO_TYPESCRIPT_SETUP, Expo's dev server rewrites tsconfig.json.
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
    },
  );
  process.exitCode = status ?? 1;
}

runOnPhone(process.argv.slice(2)).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
