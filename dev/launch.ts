/** Starts the development processes, and stops all of them when one exits or on Ctrl-C. */
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const SERVER_MODULES = ['dev.smtp_sink', 'dev.worker', 'dev.api'];
const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';

function prepareDatabase(): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error(`${PYTHON_PATH} does not exist. Run: poetry -C server install`);
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

function startServerModule(moduleName: string): ChildProcess {
  return spawn(PYTHON_PATH, ['-m', moduleName], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    // Its own process group: Ctrl-C then arrives once, from stopTogether, and shutdown is graceful.
    detached: true,
  });
}

function startMetro(): ChildProcess {
  // Metro inherits the terminal, which it needs for the QR code and its keyboard shortcuts.
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', METRO_PORT], {
    cwd: __dirname,
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
  });
}

function stopTogether(children: ChildProcess[]): void {
  let isStopping = false;

  function stopAll(exitCode: number): void {
    if (isStopping) return;
    isStopping = true;
    process.exitCode = exitCode;
    children.forEach((child) => child.kill('SIGTERM'));
  }

  children.forEach((child) => child.on('exit', (exitCode) => stopAll(exitCode ?? 1)));
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => stopAll(0)));
}

const { values: options } = parseArgs({ options: { 'server-only': { type: 'boolean' } } });

prepareDatabase();
console.log(`
  API          http://localhost:${API_PORT}
  Workspace    http://localhost:${API_PORT}/admin
  Test logins  dev/accounts.json (mail, sign-in codes included, is printed here)
`);

const serverProcesses = SERVER_MODULES.map(startServerModule);
stopTogether(options['server-only'] ? serverProcesses : [...serverProcesses, startMetro()]);
