import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Scan, SyncResult } from '@/domain/contract/checkIns';

const PREFIX = 'scan/';
const DEVICE_ID = 'deviceId';

/** `place` keeps the order even if the phone's clock is set back. */
export type QueuedScan = Scan & { syncState: 'queued'; hash: string; place: number };
/** Kept for the four-hour rule, without the token. */
export type AnsweredScan = SyncResult & { hash: string; scannedAt: number };
export type StoredScan = QueuedScan | AnsweredScan;

export async function readScans(): Promise<StoredScan[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  return (await AsyncStorage.multiGet(keys)).flatMap(([, row]): StoredScan[] =>
    row ? [JSON.parse(row)] : [],
  );
}

/** One key a scan, so that no write can overwrite another scan. */
export async function writeScans(scans: readonly StoredScan[]): Promise<void> {
  await AsyncStorage.multiSet(scans.map((scan) => [PREFIX + scan.id, JSON.stringify(scan)]));
}

export async function removeScans(scans: readonly StoredScan[]): Promise<void> {
  await AsyncStorage.multiRemove(scans.map((scan) => PREFIX + scan.id));
}

export async function deviceId(): Promise<string> {
  const stored = await AsyncStorage.getItem(DEVICE_ID);
  if (stored) return stored;
  const made = randomUUID();
  await AsyncStorage.setItem(DEVICE_ID, made);
  return made;
}
