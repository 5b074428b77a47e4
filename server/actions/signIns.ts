import type { Input, Output } from '../../domain/contract';
import { DAY, HOUR, MINUTE } from '../../domain/rules/facilityTime';
import { hashCode, hashPassword, hashToken, newCode, newToken, passwordMatches } from '../adapters/secrets';
import {
  deleteSignIn,
  deleteSignInsOf,
  deleteSignInsUnusedSince,
  findSignIn,
  insertSignIn,
  saveResetCode,
  takeResetCode,
  touchSignIn,
} from '../models/signIns';
import { findLogin, type Person, rolesOf, updatePerson } from '../models/users';
import { type Caller, type Services, transact, type Transaction } from './context';
import { createPerson, loadUser } from './persons';
import { brokenRule, Refusal, WrongGuess } from './refusal';

const SIGN_IN_LIFE = 90 * DAY;
const RESET_CODE_LIFE = 24 * HOUR;

type SignedIn = Output<'signIn'>;

export async function identify(services: Services, token: string): Promise<Caller | undefined> {
  const tokenHash = hashToken(token);
  const signIn = await findSignIn(services.db, { tokenHash });
  const now = services.clock();
  if (!signIn || now - signIn.lastUsedAt > SIGN_IN_LIFE) return undefined;
  if (now - signIn.lastUsedAt > MINUTE) {
    // A read must still work when the disk is full.
    await services.writer((db) => touchSignIn(db, tokenHash, now)).catch(() => undefined);
  }
  return Object.assign(signIn, { roles: rolesOf(signIn), tokenHash });
}

export async function startSignIn(tx: Transaction, person: Person): Promise<SignedIn> {
  const token = newToken();
  await insertSignIn(tx.db, { tokenHash: hashToken(token), userId: person.id, lastUsedAt: tx.now });
  return { token, user: await loadUser(tx, person) };
}

export function recheckSockets(tx: Transaction, userId: string): void {
  tx.afterCommit(() => tx.services.sockets.recheck(userId));
}

export async function signUp(services: Services, { email, password }: Input<'signUp'>): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return transact(services, async (tx) => {
    if (await findLogin(tx.db, { email })) {
      const message = 'That email already has an account. Sign in instead.';
      throw new Refusal(409, { code: 'email_taken', message, fields: { email: message } });
    }
    return startSignIn(tx, await createPerson(tx, { email, passwordHash }));
  });
}

export async function signIn(services: Services, { email, password }: Input<'signIn'>): Promise<SignedIn> {
  const passwordHash = (await findLogin(services.db, { email }))?.passwordHash;
  const matches = await passwordMatches(password, passwordHash);
  return transact(services, async (tx) => {
    // Read again: a reset may have landed while the password was being checked.
    const login = await findLogin(tx.db, { email });
    if (!matches || !login || login.passwordHash !== passwordHash) {
      throw new WrongGuess(401, 'wrong_password', "That email and password don't match.", 'password');
    }
    return startSignIn(tx, login);
  });
}

export async function signOut(tx: Transaction, caller: Caller): Promise<void> {
  await deleteSignIn(tx.db, caller.tokenHash);
  recheckSockets(tx, caller.id);
}

async function replacePassword(
  tx: Transaction,
  id: string,
  passwordHash: string,
  keptTokenHash?: string,
): Promise<void> {
  await updatePerson(tx.db, id, { passwordHash });
  await deleteSignInsOf(tx.db, id, keptTokenHash);
  recheckSockets(tx, id);
}

export async function changePassword(
  services: Services,
  caller: Caller,
  input: Input<'changePassword'>,
): Promise<void> {
  const login = await findLogin(services.db, { email: caller.email ?? '' });
  if (!(await passwordMatches(input.currentPassword, login?.passwordHash))) {
    throw new WrongGuess(422, 'wrong_password', "That isn't your current password.", 'currentPassword');
  }
  const passwordHash = await hashPassword(input.password);
  await transact(services, (tx) => replacePassword(tx, caller.id, passwordHash, caller.tokenHash));
}

export async function createResetCode(tx: Transaction, person: Person): Promise<Output<'issueResetCode'>> {
  if (!person.email) throw brokenRule('no_login', 'This player has no login.');
  const code = `${newCode(5)}-${newCode(5)}`;
  const expiresAt = tx.now + RESET_CODE_LIFE;
  await saveResetCode(tx.db, { userId: person.id, codeHash: hashCode(code), expiresAt });
  return { code, expiresAt };
}

export async function resetPassword(
  services: Services,
  { email, code, password }: Input<'resetPassword'>,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return transact(services, async (tx) => {
    const login = await findLogin(tx.db, { email });
    if (!login || !(await takeResetCode(tx.db, login.id, hashCode(code), tx.now))) {
      throw new WrongGuess(
        422,
        'wrong_code',
        'That code is wrong or too old. Ask staff for a new one.',
        'code',
      );
    }
    await replacePassword(tx, login.id, passwordHash);
    return startSignIn(tx, login);
  });
}

export function forgetLapsedSignIns({ db, now }: Transaction): Promise<void> {
  return deleteSignInsUnusedSince(db, now - SIGN_IN_LIFE);
}
