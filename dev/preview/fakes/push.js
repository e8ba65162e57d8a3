export function createFakePushService() {
  return {};
}
