import { MINUTE_MS } from '@nowlane/core';
import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './files';

export const deviceFiles: Files = {
  async pickFile() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    URL.revokeObjectURL(uri);
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async saveFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    // Safari reads the URL only after the user has confirmed the download.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  },
};
