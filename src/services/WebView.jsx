import { useImperativeHandle, useRef } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';

// The library would hand any URL outside this list to the system, whatever its scheme.
const ALL_ORIGINS = ['*'];
const EXTERNAL_SCHEME = /^(https?|mailto|tel):/;

/**
 * Shows `url` and the other pages of its origin. Its cookies do not reach the next web view.
 * - `ref` has `goBack()`, and `onHistoryChange(canGoBack)` reports whether that is possible.
 * - `onExternalUrl(url)` receives a link to another origin, which does not load here.
 * - `onError()` follows a network or server error, a 401, or the loss of the page's process.
 */
export function WebView({ ref, url, label, onLoad, onError, onHistoryChange, onExternalUrl }) {
  const nativeRef = useRef(null);
  useImperativeHandle(ref, () => ({ goBack: () => nativeRef.current.goBack() }), []);

  /** Returns true if `targetUrl` may load here, and otherwise passes it on. */
  function routeUrl(targetUrl) {
    if (targetUrl.startsWith(`${new URL(url).origin}/`)) return true;
    if (EXTERNAL_SCHEME.test(targetUrl)) onExternalUrl(targetUrl);
    return false;
  }

  // Only iOS sets isTopFrame. A frame inside the page, such as a card form, may have any origin.
  function handleLoadRequest(request) {
    return request.isTopFrame === false || routeUrl(request.url);
  }

  function handleOpenWindow({ nativeEvent: { targetUrl } }) {
    if (!routeUrl(targetUrl)) return;
    nativeRef.current.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true;`);
  }

  function handleHttpError({ nativeEvent: { statusCode } }) {
    if (statusCode === 401 || statusCode >= 500) onError();
  }

  return (
    <NativeWebView
      ref={nativeRef}
      accessibilityLabel={label}
      source={{ uri: url }}
      incognito
      allowsBackForwardNavigationGestures
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onOpenWindow={handleOpenWindow}
      onNavigationStateChange={({ canGoBack }) => onHistoryChange(canGoBack)}
      onLoad={onLoad}
      onError={onError}
      onHttpError={handleHttpError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
