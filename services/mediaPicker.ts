import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

export interface PickedFile {
  uri: string;
  bytes: number | undefined;
  /** What a multipart form takes: the browser's file, or where the phone can stream it from. */
  part: File | { uri: string; name: string; type: string };
}

/** Opens the system's picker, which needs no permission. Null when it is closed with nothing chosen. */
export async function pickMedia(kind: 'images' | 'videos'): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kind,
    // An iPhone would otherwise hand over HEIC, which the server does not read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    shouldDownloadFromNetwork: true,
  });
  if (!assets?.[0]) return null;
  const { uri, file, fileName, fileSize, mimeType } = assets[0];
  const type = mimeType ?? (kind === 'images' ? 'image/jpeg' : 'video/mp4');
  return { uri, bytes: fileSize, part: file ?? { uri, name: fileName ?? 'upload', type } };
}
