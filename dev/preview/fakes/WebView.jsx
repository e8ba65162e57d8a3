import { useEffect, useImperativeHandle } from 'react';

const FRAME_STYLE = { flex: 1, border: 0 };

/**
 * An iframe, which reports only that it has loaded. Updating a state key raises the other events:
 * `hasWebViewFailed`, `canWebViewGoBack` and `webViewExternalUrl`.
 */
export function createFakeWebView(device) {
  return function FakeWebView({
    ref,
    url,
    label,
    onLoad,
    onError,
    onHistoryChange,
    onExternalUrl,
  }) {
    useImperativeHandle(ref, () => ({ goBack: () => device.recordCall('goBackInWebView') }), []);
    useEffect(() => device.subscribe('hasWebViewFailed', onError), [onError]);
    useEffect(() => device.subscribe('canWebViewGoBack', onHistoryChange), [onHistoryChange]);
    useEffect(() => device.subscribe('webViewExternalUrl', onExternalUrl), [onExternalUrl]);
    return (
      <iframe title={label} aria-label={label} src={url} onLoad={onLoad} style={FRAME_STYLE} />
    );
  };
}
