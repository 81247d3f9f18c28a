import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import attempt from 'lodash/attempt';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '@/services/services';

async function pickFile(): Promise<PickedFile | null> {
  // Android would copy a file of any size before the app could check it; its content URI is
  // readable directly.
  const copyToCacheDirectory = Platform.OS === 'ios';
  // Some providers report JSON as application/octet-stream, so the content decides, not the type.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return {
    name: asset.name,
    // A size of 0 means unknown.
    byteCount: asset.size || null,
    readBytes: () => file.bytes(),
    releaseCopy: () => {
      if (copyToCacheDirectory) attempt(() => file.delete());
    },
  };
}

export const filePicker: FilePicker = { pickFile };
