export const MapView = {};
