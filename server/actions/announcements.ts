import type { Input, Output } from '../../domain/contract';
import { insertForEveryone } from '../models/notifications';
import { newId } from '../models/queries';
import type { Caller, Transaction } from './context';

export async function announce(
  tx: Transaction,
  _staff: Caller,
  words: Input<'announce'>,
): Promise<Output<'announce'>> {
  const message = { ...words, type: 'announcement', createdAt: tx.now } as const;
  const copies = await insertForEveryone(tx.db, { ...message, id: newId() });
  tx.afterCommit(() => {
    for (const copy of copies) tx.services.sockets.push({ ...message, ...copy, linkId: null, read: false });
  });
  return { recipients: copies.length };
}
