import { create, type AxiosInstance } from 'axios';
import { execFileSync } from 'node:child_process';

import { getCredentials, SIGN_IN_CODE, type AccountKey } from './accounts';
import { API_URL, PYTHON_PATH, SERVER_DIRECTORY } from './environment';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

const anonymousApi = create({ baseURL: API_URL, proxy: false });

export async function resetServer({ isSeeded }: { isSeeded: boolean }): Promise<void> {
  await anonymousApi.post('/e2e/reset', { isSeeded });
}

/** Lists the mail that the worker has sent since the test started, oldest first. */
export async function listMail(): Promise<Mail[]> {
  return (await anonymousApi.get<Mail[]>('/e2e/mail')).data;
}

/** Runs `countersign <commandArguments>` on the test database and returns its output. */
export function runCli(...commandArguments: string[]): string {
  return execFileSync(PYTHON_PATH, ['-m', 'dev.e2e', 'cli', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
}

/** Returns an HTTP client that is signed in as `account` on an untrusted device of its own. */
export async function signInToApi(account: AccountKey): Promise<AxiosInstance> {
  const login = await anonymousApi.post('/auth/login', {
    ...getCredentials(account),
    device: { label: 'Pixel 9', platform: 'android' },
  });
  const verification = await anonymousApi.post('/auth/verify', {
    challenge: login.data.challenge,
    code: SIGN_IN_CODE,
    trust: false,
  });
  return anonymousApi.create({ headers: { Authorization: `Bearer ${verification.data.token}` } });
}
