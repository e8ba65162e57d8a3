export function createFakeBrowser() {
  return {};
}
