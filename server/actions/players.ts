import type { Input, Output } from '../../domain/contract';
import type { Player } from '../../domain/contract/players';
import { ageOn } from '../../domain/rules/age';
import { hasCoachTools } from '../../domain/rules/roles';
import { searchPlayerNames } from '../models/nameSearch';
import { mapPage } from '../models/queries';
import { shownName, updatePerson } from '../models/users';
import { changeBirthDate } from './birthDates';
import type { Caller, Reading, Transaction } from './context';
import { personChanged } from './notify';
import { requirePerson } from './persons';
import { loadPlayer, requireEditablePlayer } from './playerViews';
import { updateMe } from './profile';

export async function searchPlayers(
  { db, today }: Reading,
  caller: Caller,
  { search, cursor }: Input<'searchPlayers'>,
): Promise<Output<'searchPlayers'>> {
  const found = await searchPlayerNames(db, search, cursor, hasCoachTools(caller) ? undefined : caller.id);
  return mapPage(found, ({ id, name, dob }) => ({
    id,
    name: shownName(name),
    age: dob === null ? null : ageOn(dob, today),
  }));
}

export async function updatePlayer(
  tx: Transaction,
  caller: Caller,
  { id, name, dob }: Input<'updatePlayer'>,
): Promise<Player> {
  if (id === caller.id) {
    await updateMe(tx, caller, { name, dob });
  } else {
    await requireEditablePlayer(tx, caller, id);
    if (dob !== undefined) await changeBirthDate(tx, caller, await requirePerson(tx, id), dob);
    await updatePerson(tx.db, id, { name });
    await personChanged(tx, id);
  }
  return loadPlayer(tx, caller, id);
}
