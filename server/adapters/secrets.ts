import bcrypt from 'bcrypt';
import { hash, randomBytes, randomInt } from 'node:crypto';
import { PASS_HASH_LENGTH, PASS_TOKEN_LENGTH } from '../../domain/rules/checkIn';

const BCRYPT_COST = 11;
// Nothing that reads as something else when a code is spoken or copied by hand.
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newPassToken(): string {
  return newToken().slice(0, PASS_TOKEN_LENGTH);
}

export function hashPass(token: string): string {
  return hash('sha256', token).slice(0, PASS_HASH_LENGTH);
}

export function newCode(length: number): string {
  return Array.from({ length }, () => CODE_LETTERS.charAt(randomInt(CODE_LETTERS.length))).join('');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** The same for a code typed in any letter case, with spaces or dashes. */
export function hashCode(code: string): string {
  return hashToken(code.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase());
}

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

/** Takes as long with no hash as with one, so the time does not tell which emails have accounts. */
export async function passwordMatches(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return bcrypt.compare(password, passwordHash);
  await hashPassword(password);
  return false;
}
