export function createFakeMapView() {
  return {};
}
