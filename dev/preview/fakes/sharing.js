import { createElement, HAS_DOCUMENT } from './systemDialog';

function downloadFile({ fileName, json }) {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  createElement('a', { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Records each call. In a browser, a shared file is also downloaded. */
export function createFakeSharing(device) {
  return {
    shareText: async (message) => device.recordCall('shareText', message),
    async shareJsonFile(file) {
      device.recordCall('shareJsonFile', file);
      if (HAS_DOCUMENT) downloadFile(file);
    },
    deleteSharedFiles: () => device.recordCall('deleteSharedFiles'),
  };
}
