import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ListedPass } from '@/domain/contract/passes';

const PREFIX = 'passList/';
const LOADED_AT = `${PREFIX}loadedAt`;
// Android reads at most about 2 MB a row.
const PASSES_PER_ROW = 1000;

export interface PassList {
  loadedAt: number;
  byHash: Map<string, ListedPass>;
}

type StoredPass = [hash: string, name: string | null, checkedInAt: number | null];

export function passListOf(passes: readonly ListedPass[], loadedAt: number): PassList {
  return { loadedAt, byHash: new Map(passes.map((pass) => [pass.hash, pass])) };
}

async function storedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}

export async function readPassList(): Promise<PassList | null> {
  const rows = new Map(await AsyncStorage.multiGet(await storedKeys()));
  const loadedAt = rows.get(LOADED_AT);
  if (!loadedAt) return null;
  rows.delete(LOADED_AT);
  const passes = [...rows.values()].flatMap((row): StoredPass[] => JSON.parse(row ?? '[]'));
  return passListOf(
    passes.map(([hash, name, checkedInAt]) => ({ hash, name, checkedInAt })),
    Number(loadedAt),
  );
}

export async function writePassList({ loadedAt, byHash }: PassList): Promise<void> {
  const passes = [...byHash.values()].map(({ hash, name, checkedInAt }): StoredPass => [
    hash,
    name,
    checkedInAt,
  ]);
  const rows = new Map<string, string>();
  for (let start = 0; start < passes.length; start += PASSES_PER_ROW) {
    rows.set(`${PREFIX}${start}`, JSON.stringify(passes.slice(start, start + PASSES_PER_ROW)));
  }
  rows.set(LOADED_AT, String(loadedAt));
  await AsyncStorage.multiSet([...rows]);
  await AsyncStorage.multiRemove((await storedKeys()).filter((key) => !rows.has(key)));
}

export async function removePassList(): Promise<void> {
  await AsyncStorage.multiRemove(await storedKeys());
}
