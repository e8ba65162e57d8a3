import { createFakePermission } from './permission';

// A bowl of soup, 48 by 32 pixels.
const SAMPLE_PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAADAAAAAgAgMAAAApuhOPAAAADFBMVEXOm2/jWi///v7x3M44IFYHAAAACXBIWXMAAAsTAAALEwEAmpwYAAAAeklEQVQYlWNgIAH8Wo9g861atQHOebVq1WoYm3nVqlWrDsBVHQ2Gq7NaExpqtQbK0doaGhq3Aqb/amhoOMyEVaKhoSGroIatDg0NDX0FMY55BYijBeEwrQRxshpI4aAYgGI0iqWozkFxKIoXUDyH4m2UAEENKpRAJAwAMUhI78McNAwAAAAASUVORK5CYII=';

function openFileDialog() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = () => resolve(URL.createObjectURL(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/**
 * The camera needs `device.state.cameraPermission` and returns a sample photo. The library is the
 * browser's file dialog or, outside a browser, the same sample.
 */
export function createFakeImagePicker(device) {
  const getSamplePhoto = async () => SAMPLE_PHOTO_URI;
  return {
    ...createFakePermission(device, 'cameraPermission'),
    takePhoto: getSamplePhoto,
    choosePhoto: globalThis.document ? openFileDialog : getSamplePhoto,
    async readPhoto(uri) {
      if (uri !== SAMPLE_PHOTO_URI) return (await fetch(uri)).arrayBuffer();
      return Uint8Array.from(atob(uri.split(',')[1]), (character) => character.charCodeAt(0))
        .buffer;
    },
  };
}
