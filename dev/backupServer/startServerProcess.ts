import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

import {LOOPBACK_HOST} from './listenOnPort';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export interface ServerProcess {
  url: string;
  pid: number;
  /** Returns everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Sends `signal` and resolves to the exit code, which is null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs server/main.ts on a free loopback port. Rejects with its output if it exits first. */
export function startServerProcess(
  environment: Record<string, string | undefined>,
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', 'server/main.ts'],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        HOST: LOOPBACK_HOST,
        PORT: '0',
        MAIL_FROM: 'Farflung <backup@farflung.test>',
        ...environment,
      },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const exitCodePromise = once(child, 'close').then(() => child.exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }

  return new Promise((resolve, reject) => {
    child.stdout.on('data', function resolveWhenListening() {
      const url = output.match(/Server listening at (http:[^"]+)"/)?.[1];
      if (url && child.pid) {
        child.stdout.off('data', resolveWhenListening);
        resolve({
          url,
          pid: child.pid,
          getOutput: () => output,
          stop(signal = 'SIGTERM') {
            child.kill(signal);
            return exitCodePromise;
          },
        });
      }
    });
    exitCodePromise.then(
      exitCode =>
        reject(new Error(`The server exited with code ${exitCode}: ${output}`)),
      reject,
    );
  });
}
