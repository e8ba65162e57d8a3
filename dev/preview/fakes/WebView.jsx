export function createFakeWebView() {
  return {};
}
