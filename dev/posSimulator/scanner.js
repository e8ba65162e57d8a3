// Runs in the simulator's page. It fills a field from the webcam or from a pasted screenshot.
const dialog = document.querySelector('dialog');
const video = dialog.querySelector('video');

/** Returns the text of the code in the Blob `image`, or an empty string. */
async function decodeImage(image) {
  const response = await fetch('/decode', { method: 'POST', body: image });
  return response.ok ? response.text() : '';
}

function captureFrame() {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

async function decodeWebcam() {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true });
  try {
    dialog.showModal();
    video.srcObject = stream;
    await video.play();
    let text = '';
    while (dialog.open && !text) text = await decodeImage(await captureFrame());
    return text;
  } finally {
    for (const track of stream.getTracks()) track.stop();
    dialog.close();
  }
}

async function fillField(field, decodeCode) {
  field.value = '';
  try {
    field.value = await decodeCode();
    field.placeholder = field.value ? '' : 'No code was read';
  } catch (error) {
    field.placeholder = error.message;
  }
}

for (const button of document.querySelectorAll('[data-scan-into]')) {
  const field = button.form.elements[button.dataset.scanInto];
  button.addEventListener('click', () => fillField(field, decodeWebcam));
}

for (const field of document.querySelectorAll('[data-scannable]')) {
  field.addEventListener('paste', ({ clipboardData }) => {
    const [file] = clipboardData.files;
    if (file) fillField(field, () => decodeImage(file));
  });
}
