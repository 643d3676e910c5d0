import { getAccount, updateAccount } from '@fmp/contract/account';
import { type Route, route } from '../../http/route.ts';
import { changeUser, type UserServices } from './locked-user.ts';
import { savePreferences } from './preferences.ts';
import { readAccount } from './read-account.ts';

export function accountRoutes(services: UserServices): Route[] {
  const { db, clock } = services;
  return [
    route(getAccount, ({ caller }) => readAccount(db, caller.userId, clock.now())),
    route(updateAccount, ({ caller, body }) =>
      changeUser(services, caller.userId, async (locked) => {
        await savePreferences(locked, body);
        return readAccount(locked.tx, caller.userId, locked.now);
      }),
    ),
  ];
}
