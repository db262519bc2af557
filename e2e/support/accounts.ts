import seededAccounts from '../../server/dev/accounts.json';

export interface Account {
  email: string;
  password: string;
  phone: string;
  displayName: string;
}

type AtLeastSix<T> = [T, T, T, T, T, T, ...T[]];

/** The dev server's seeded accounts, which are all contacts of each other. */
export const accounts = seededAccounts as AtLeastSix<Account>;
