import devAccounts from '../../dev/accounts.json';

export type AccountKey = keyof typeof devAccounts.accounts;

export interface Credentials {
  email: string;
  password: string;
}

export const ACCOUNTS = devAccounts.accounts;
export const PASSWORD = devAccounts.password;
/** The code that the generator of server/dev/ returns. */
export const SIGN_IN_CODE = '482913';

export function getCredentials(account: AccountKey): Credentials {
  return { email: ACCOUNTS[account].email, password: PASSWORD };
}
