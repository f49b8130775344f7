import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(
  new URL('serverProcessEntry.js', import.meta.url),
);

/**
 * Starts the API in a child process, on a loopback port. `sentPushes` collects its
 * `{ userId, payload }` pushes. `kill` (SIGKILL) and `close` (SIGTERM) resolve once it has exited.
 */
export const startServerProcess = async ({
  databaseUrl,
  port = 0,
  logLevel = 'silent',
}) => {
  const child = fork(ENTRY_PATH, {
    execArgv: [],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: port,
      LOG_LEVEL: logLevel,
    },
  });
  const exit = once(child, 'exit');
  const sentPushes = [];
  child.on('message', ({ push }) => push && sentPushes.push(push));

  const waitForReport = key =>
    new Promise((resolve, reject) => {
      child.on('message', report => key in report && resolve(report[key]));
      exit.then(([code, signal]) =>
        reject(
          new Error(
            `Server process exited with ${signal ?? code} before reporting ${key}`,
          ),
        ),
      );
    });

  const stopWithSignal = async signal => {
    child.kill(signal);
    await exit;
  };

  return {
    url: await waitForReport('url'),
    pid: child.pid,
    sentPushes,
    readPeakMemoryBytes: () => {
      child.send('reportMemory');
      return waitForReport('peakMemoryBytes');
    },
    kill: () => stopWithSignal('SIGKILL'),
    close: () => stopWithSignal('SIGTERM'),
  };
};
