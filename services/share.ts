import { Share } from 'react-native';

export const SHARE_LABEL: string = 'Share link';

/** Opens the phone's share sheet. Gives what to tell the member afterwards, if anything. */
export async function shareLink(url: string, introduction: string): Promise<string | null> {
  // Android shares only the message, so the link goes in it.
  await Share.share({ message: `${introduction} ${url}` });
  return null;
}
