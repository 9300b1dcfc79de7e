import type { ConfirmOptions, Dialogs } from '@/services/dialogs';
import type { FilePicker, PickedFile } from '@/services/file-picker';
import type { Links } from '@/services/links';
import type { SharedFile, Sharing } from '@/services/sharing';

export interface FakeDialogs extends Dialogs {
  /** The result of every following `confirm` call. */
  response: boolean;
  requests: ConfirmOptions[];
}

export interface FakeFilePicker extends FilePicker {
  /** Sets the result of every following `pickFile` call. */
  setFile(name: string, content: string | Uint8Array): void;
}

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export interface FakeLinks extends Links {
  /** URLs, `settings`, `locationSettings` and `subscriptions`, in call order. */
  openedTargets: string[];
}

export function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    response: true,
    requests: [],
    async confirm(options) {
      dialogs.requests.push(options);
      return dialogs.response;
    },
  };
  return dialogs;
}

export function createFakeFilePicker(): FakeFilePicker {
  let file: PickedFile | null = null;
  return {
    pickFile: async () => file,
    setFile(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      file = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
  };
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    shareText: async (text) => void sharedTexts.push(text),
    shareFile: async (file) => void sharedFiles.push(file),
  };
}

export function createFakeLinks(): FakeLinks {
  const openedTargets: string[] = [];
  return {
    openedTargets,
    openUrl: async (url) => void openedTargets.push(url),
    openSettings: async () => void openedTargets.push('settings'),
    openLocationSettings: async () => void openedTargets.push('locationSettings'),
    openSubscriptions: async () => void openedTargets.push('subscriptions'),
  };
}
