import { createElement, HAS_DOCUMENT, showSystemDialog } from './systemDialog';

async function showPrompt(promptMessage) {
  const createButton = (textContent, onclick) =>
    createElement('button', { textContent, onclick, style: 'min-height: 44px; font: inherit' });
  const isConfirmed = await showSystemDialog((closeDialog) => [
    createElement('strong', { textContent: promptMessage }),
    createButton('Use fingerprint', () => closeDialog(true)),
    createButton('Cancel', () => closeDialog(false)),
  ]);
  return isConfirmed ? 'confirmed' : 'unconfirmed';
}

/**
 * State: `authenticationResult`, which answers the prompt. Without it the preview shows a dialog,
 * and Jest confirms. As on iOS, the app leaves the foreground while the prompt is open.
 */
export function createFakeAuthenticationPrompt(device) {
  return {
    async confirmIdentity(promptMessage) {
      device.recordCall('confirmIdentity', promptMessage);
      device.update({ isForeground: false });
      const result = await (device.state.authenticationResult ??
        (HAS_DOCUMENT ? showPrompt(promptMessage) : 'confirmed'));
      device.update({ isForeground: true });
      return result;
    },
  };
}
