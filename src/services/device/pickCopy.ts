import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile } from '../types/SoundFiles';

/** Gives the app's own copy of the chosen file, which the caller must move or delete. */
export async function pickCopy(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    // iOS hands over a copy already. The library would copy that again, and leave the first behind.
    copyToCacheDirectory: Platform.OS !== 'ios',
  });
  const picked = assets?.[0];
  if (!picked) return null;
  // The copy is measured because a provider may report no size.
  return { uri: picked.uri, name: picked.name, sizeBytes: new File(picked.uri).size };
}
