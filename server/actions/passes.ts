import type { Input, Output } from '../../domain/contract';
import { VISIT_LENGTH } from '../../domain/rules/checkIn';
import { MINUTE } from '../../domain/rules/facilityTime';
import { activePassByHash, activePassesAfter, PASS_PAGE_SIZE, passesOfFamily } from '../models/passes';
import type { Caller, Reading, Transaction } from './context';
import { keptAnswers } from './keptAnswers';
import { personChanged } from './notify';
import { endPass, issuePass } from './passIssue';
import { requirePerson } from './persons';

export async function listMyPasses({ db }: Reading, caller: Caller): Promise<Output<'listMyPasses'>> {
  const passes = await passesOfFamily(db, { userId: caller.id });
  return { items: passes.map((pass) => ({ ...pass, active: true })), next: null };
}

async function readPassPage(
  { db, now }: Reading,
  { hash, cursor = '' }: Input<'listActivePasses'>,
): Promise<Output<'listActivePasses'>> {
  const window = { after: now - VISIT_LENGTH, before: now + VISIT_LENGTH };
  const rows = await (hash
    ? activePassByHash(db, { ...window, hash })
    : activePassesAfter(db, { ...window, cursor }));
  const items = rows.slice(0, PASS_PAGE_SIZE);
  return { items, next: rows.length > items.length ? (items.at(-1)?.hash ?? null) : null };
}

const keptPassPage = keptAnswers(['passList', 'people', 'checkIns']);

/** A kept page may name a visit that ended in the last minute, which the phone passes over by its time. */
export async function listActivePasses(
  view: Reading,
  _staff: Caller,
  input: Input<'listActivePasses'>,
): Promise<Output<'listActivePasses'> | Buffer> {
  if (input.hash) return readPassPage(view, input);
  return keptPassPage(view.services, [Math.floor(view.now / MINUTE), input.cursor], () =>
    readPassPage(view, input),
  );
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
