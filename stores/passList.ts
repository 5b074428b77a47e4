import { create } from 'zustand';
import type { ListedPass } from '@/domain/contract/passes';
import { api, fetchWithin } from '@/services/api';
import { reportCrash } from '@/services/crashReports';
import { oneAtATime } from '@/services/oneAtATime';
import {
  type PassList,
  passListOf,
  readPassList,
  removePassList,
  writePassList,
} from '@/services/passListStorage';
import { onSignOut } from './signIn';

// Someone is standing at the desk.
const LOOKUP_TIMEOUT_MS = 3000;

/** Undefined until the phone's storage has been read, and null when it holds no list. */
export const usePassList = create<{ list: PassList | null | undefined }>(() => ({ list: undefined }));

const inTurn = oneAtATime();
// A download that outlives the staff role, or is overtaken by a newer one, is dropped.
let wantedDownload = 0;

export async function restorePassList(): Promise<void> {
  if (usePassList.getState().list !== undefined) return;
  const stored = await inTurn(readPassList).catch(() => null);
  usePassList.setState(({ list }) => ({ list: list === undefined ? stored : list }));
}

export async function downloadPassList(): Promise<void> {
  const download = (wantedDownload += 1);
  const passes: ListedPass[] = [];
  let cursor: string | undefined;
  do {
    const page = await api('listActivePasses', { cursor });
    if (download !== wantedDownload) return;
    passes.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);

  const list = passListOf(passes, Date.now());
  usePassList.setState({ list });
  await inTurn(() => writePassList(list)).catch(() => {
    throw new Error('This phone could not store the pass list. Free some space, then try again.');
  });
}

/** Asks the server about a pass that may be newer than the list. */
export async function lookUpPass(hash: string): Promise<ListedPass | undefined> {
  const [pass] = (await api('listActivePasses', { hash }, fetchWithin(LOOKUP_TIMEOUT_MS))).items;
  if (pass) usePassList.getState().list?.byHash.set(hash, pass);
  return pass;
}

export function forgetPassList(): void {
  wantedDownload += 1;
  usePassList.setState({ list: null });
  inTurn(removePassList).catch(reportCrash);
}

onSignOut(forgetPassList);
