import {androidProjectChecks} from './androidProject';
import {buildMissingReferenceData} from './developmentData';
import {iosProjectChecks} from './iosProject';
import {nativeModuleChecks} from './nativeModules';
import {type Checks, PLATFORMS} from './projectFiles';
import {createBundleChecks} from './releaseBundle';

async function runChecks(checks: Checks): Promise<void> {
  for (const [description, runCheck] of Object.entries(checks)) {
    try {
      await runCheck();
      console.log(`ok   ${description}`);
    } catch (error) {
      console.error(`FAIL ${description}\n${(error as Error).message}\n`);
      process.exitCode = 1;
    }
  }
}

async function checkNative(): Promise<void> {
  await buildMissingReferenceData();
  await runChecks(androidProjectChecks);
  await runChecks(iosProjectChecks);
  await runChecks(nativeModuleChecks);
  for (const platform of PLATFORMS) {
    await runChecks(createBundleChecks(platform));
  }
}

checkNative().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
