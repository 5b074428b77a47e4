import type { Input, Output } from '../../domain/contract';
import { VISIT_LENGTH } from '../../domain/rules/checkIn';
import { activePassByHash, activePassesAfter, PASS_PAGE_SIZE, passesOfFamily } from '../models/passes';
import type { Caller, Reading, Transaction } from './context';
import { personChanged } from './notify';
import { endPass, issuePass } from './passIssue';
import { requirePerson } from './persons';

export async function listMyPasses({ db }: Reading, caller: Caller): Promise<Output<'listMyPasses'>> {
  const passes = await passesOfFamily(db, { userId: caller.id });
  return { items: passes.map((pass) => ({ ...pass, active: true })), next: null };
}

export async function listActivePasses(
  { db, now }: Reading,
  _staff: Caller,
  { hash, cursor = '' }: Input<'listActivePasses'>,
): Promise<Output<'listActivePasses'>> {
  const window = { after: now - VISIT_LENGTH, before: now + VISIT_LENGTH };
  const rows = await (hash
    ? activePassByHash(db, { ...window, hash })
    : activePassesAfter(db, { ...window, cursor }));
  const items = rows.slice(0, PASS_PAGE_SIZE);
  return { items, next: rows.length > items.length ? (items.at(-1)?.hash ?? null) : null };
}

export async function reissuePass(
  tx: Transaction,
  _staff: Caller,
  { id }: Input<'reissuePass'>,
): Promise<void> {
  await requirePerson(tx, id);
  await endPass(tx, id);
  await issuePass(tx, id);
  await personChanged(tx, id);
}
