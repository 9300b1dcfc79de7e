import { get } from 'idb-keyval';

import { browserDialogs } from '@/dev/browser/browser-dialogs';
import { createFakeFileStore, type FakeDisk } from '@/dev/fake-disk';
import type { FilePicker } from '@/services/file-picker';
import type { FileStore } from '@/services/file-store';
import type { Sharing } from '@/services/sharing';

/** Serves stored images to image views as object URLs. */
export function createBrowserFileStore(disk: FakeDisk): FileStore {
  const objectUrls = new WeakMap<Uint8Array, string>();
  const fileStore = createFakeFileStore(disk);
  return {
    ...fileStore,
    async appendText(path, text) {
      await fileStore.appendText(path, text);
      // IndexedDB orders transactions, so this read resolves once the append is durable.
      await get(path);
    },
    getUri(path) {
      const content = disk.files.get(path);
      if (!(content instanceof Uint8Array)) return 'data:,';
      const url = objectUrls.get(content) ?? URL.createObjectURL(new Blob([content.slice()]));
      objectUrls.set(content, url);
      return url;
    },
  };
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

export const browserSharing: Sharing = {
  async shareText(text) {
    const options = { title: 'Share', message: text, confirmLabel: 'Copy', cancelLabel: 'Close' };
    if (await browserDialogs.confirm(options)) await navigator.clipboard.writeText(text);
  },
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
