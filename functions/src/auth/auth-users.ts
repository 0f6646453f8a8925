import { getAuth, type UserRecord } from 'firebase-admin/auth';

import { addCountryCode } from '@/domain/parsers';

export async function findUserById(uid: string): Promise<UserRecord | null> {
  const { users } = await getAuth().getUsers([{ uid }]);
  return users[0] ?? null;
}

export async function findUserByPhone(phone: string): Promise<UserRecord | null> {
  const { users } = await getAuth().getUsers([{ phoneNumber: addCountryCode(phone) }]);
  return users[0] ?? null;
}

export async function findOrCreateUser(phone: string): Promise<UserRecord> {
  const user = await findUserByPhone(phone);
  return user ?? getAuth().createUser({ phoneNumber: addCountryCode(phone) });
}
