import { DAY } from '../../domain/rules/facilityTime';
import { type Services, transact } from '../actions/context';
import { deleteUnusedUploads } from '../models/uploads';

/** Time for staff to save the form that an upload was for. */
const GRACE = DAY;

/** It goes by this database's record of uploads, so starting on the wrong database deletes no media. */
export async function sweepUploads(services: Services): Promise<void> {
  const before = services.clock() - GRACE;
  const unused = await transact(services, ({ db }) => deleteUnusedUploads(db, before));
  for (const url of unused) await services.media.remove(url);
  await services.media.dropIncoming(before);
}
