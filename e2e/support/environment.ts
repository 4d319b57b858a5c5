import { execFileSync } from 'node:child_process';
import path from 'node:path';

// Offsets from the development ports, so that the tests can run beside `npm run dev`.
export const API_PORT = Number(process.env.API_PORT ?? 8000) + 10;
export const SMTP_PORT = Number(process.env.SMTP_PORT ?? 1025) + 10;
export const PREVIEW_PORT = Number(process.env.METRO_PORT ?? 8081) + 10;

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

export function getChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}
