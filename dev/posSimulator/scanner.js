// Runs in the simulator's page. It fills a field from the webcam or from a pasted screenshot.
const { BrowserMultiFormatReader, DecodeHintType } = window.ZXing;
const reader = new BrowserMultiFormatReader(new Map([[DecodeHintType.TRY_HARDER, true]]));
const dialog = document.querySelector('dialog');

async function fillField(field, decodeCode) {
  try {
    field.value = (await decodeCode()).getText();
  } catch {
    field.value = '';
    field.placeholder = 'No code was read';
  }
}

async function decodeImageFile(file) {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode();
  return reader.decode(image);
}

dialog.addEventListener('close', () => reader.reset());

for (const button of document.querySelectorAll('[data-scan-into]')) {
  button.addEventListener('click', async () => {
    dialog.showModal();
    const field = button.form.elements[button.dataset.scanInto];
    await fillField(field, () =>
      reader.decodeOnceFromVideoDevice(undefined, dialog.querySelector('video')),
    );
    dialog.close();
  });
}

for (const field of document.querySelectorAll('[data-scannable]')) {
  field.addEventListener('paste', ({ clipboardData }) => {
    const [file] = clipboardData.files;
    if (file) fillField(field, () => decodeImageFile(file));
  });
}
