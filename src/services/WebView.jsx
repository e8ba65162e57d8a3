export const WebView = {};
