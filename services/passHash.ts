import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { PASS_HASH_LENGTH } from '@/domain/rules/checkIn';

export async function hashPass(token: string): Promise<string> {
  return (await digestStringAsync(CryptoDigestAlgorithm.SHA256, token)).slice(0, PASS_HASH_LENGTH);
}
