import {createHttpClient} from '../../app/services/api/httpClient';
import type {BackupContext} from '../../app/services/backup/BackupContext';
import {createSqlDatabase} from '../../app/services/storage/sqlDatabase';
import {interceptRequests, type BackupDevice} from './backupDevice';

/**
 * `errorBefore` fails one step without its effect, and `errorAfter` fails it
 * after its effect. `kill` prevents that step and every later one, cleanup included.
 */
export const FAULT_MODES = ['errorBefore', 'errorAfter', 'kill'] as const;

export type FaultMode = (typeof FAULT_MODES)[number];

export interface FaultyContext {
  context: BackupContext;
  /** Returns the name of the failed step, or null if the operation ended before `faultIndex`. */
  getFailedStep(): string | null;
  /** Closes the connection, which rolls back an open transaction as a kill does. */
  closeConnection(): Promise<void>;
}

/** Returns a context over `device` whose step number `faultIndex` fails. A step is a file, archive, SQL or HTTP call. */
export async function injectStepFault(
  device: BackupDevice,
  faultMode: FaultMode,
  faultIndex: number,
): Promise<FaultyContext> {
  let stepCount = 0;
  let failedStep: string | null = null;

  async function runStep<Result>(
    name: string,
    step: () => Promise<Result>,
  ): Promise<Result> {
    const isKilled = faultMode === 'kill' && failedStep !== null;
    if (stepCount++ !== faultIndex && !isKilled) {
      return step();
    }
    failedStep ??= name;
    if (faultMode === 'errorAfter') {
      await step();
    }
    throw new Error(`Injected fault at ${name}`);
  }

  function wrapMethods<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, value]) => [
      name,
      typeof value === 'function'
        ? (...parameters: unknown[]) =>
            runStep(name, () => value(...parameters))
        : value,
    ]);
    return Object.fromEntries(entries);
  }

  const connection = await device.databaseDriver.openUserDatabase();
  const httpClient = createHttpClient(device);
  interceptRequests(httpClient, (config, sendRequest) =>
    runStep(`${config.method} ${config.url}`, sendRequest),
  );
  return {
    context: {
      ...device,
      archiver: wrapMethods(device.archiver),
      fileSystem: wrapMethods(device.fileSystem),
      database: createSqlDatabase({
        ...connection,
        execute: (sql, parameters) =>
          runStep(sql, () => connection.execute(sql, parameters)),
      }),
      httpClient,
    },
    getFailedStep: () => failedStep,
    closeConnection: () => connection.close(),
  };
}
