import { setStringAsync } from 'expo-clipboard';

export const SHARE_LABEL: string = 'Copy link';

export async function shareLink(url: string): Promise<string | null> {
  return (await setStringAsync(url)) ? 'Link copied. Paste it into a message.' : null;
}
