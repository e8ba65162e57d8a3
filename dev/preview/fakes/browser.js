import { createElement, HAS_DOCUMENT, showSystemDialog } from './systemDialog';

function showHostedPage(url) {
  return showSystemDialog((closeDialog) => [
    createElement('iframe', {
      title: 'Browser',
      src: url,
      // Without scripts, the return to the preview's origin does not start a second app.
      sandbox: 'allow-forms allow-same-origin',
      style: 'width: min(100vw - 38px, 420px); height: 85vh; margin: -16px; border: 0',
      // contentDocument is null while the frame is on another origin.
      onload({ target: { contentDocument } }) {
        if (!contentDocument) return;
        closeDialog(Object.fromEntries(new URLSearchParams(contentDocument.location.search)));
      },
    }),
  ]);
}

/** State: `hostedPageParams`, with which the page returns in Jest. The preview shows the page. */
export function createFakeBrowser(device) {
  return {
    createReturnUrl: (path) =>
      HAS_DOCUMENT ? `${document.location.origin}/${path}` : `bilberry://${path}`,
    async openHostedPage(url) {
      device.recordCall('openHostedPage', url);
      return (HAS_DOCUMENT ? await showHostedPage(url) : device.state.hostedPageParams) ?? {};
    },
  };
}
