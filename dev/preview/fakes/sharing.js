function downloadFile({ fileName, json }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Records each call. In a browser, a shared file is also downloaded. */
export function createFakeSharing(device) {
  return {
    shareText: async (message) => device.recordCall('shareText', message),
    async shareJsonFile(file) {
      device.recordCall('shareJsonFile', file);
      if (globalThis.document) downloadFile(file);
    },
    deleteSharedFiles: () => device.recordCall('deleteSharedFiles'),
  };
}
