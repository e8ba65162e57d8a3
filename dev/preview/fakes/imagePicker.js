import { createFakePermission } from './permission';
import { createElement, HAS_DOCUMENT } from './systemDialog';

// A bowl of soup.
const SAMPLE_PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAWgAAADwAgMAAABQyRbcAAAADFBMVEX//v3Lm23iVyszijzxTMNFAAAACXBIWXMAAAsTAAALEwEAmpwYAAADn0lEQVR42u3csXHjMBAF0IVn6IA5E5WgKlACAyq5EliFS1AJDHQzJi9wCdePS3BwOo0lShABAosFvk+eA2LPG8xiQYrArmkHG1ToQhe60IUudKELXehCfwnd0Wk0CJouIzvd0XU0eWlDZtsUF42YmPD+TN/TKh/d0mJU2WiyRi66tekqE00kmjaJJs2aNskmzZk2ySbNmTbF5jQ/tylqi0dtdxLGgxERki0iZyFJGo9wREi2iJyFJHE8ghEhcTyCESFhfjByhCJCrZahT6Hv4vFjOo2f/IgQNx6qnz7HqLkRIW48LvLJ5qYfMVNvM13HgRls4oX6eTLGnhds4oW6N+mRF2xihfpu0sa0lZh2T9qYdjq9mLQxbSndrUzamHYjpOdVVJM1NGMdibGKG5s+MIJNjFD3Nj0ygs2gnybHeEmiu/V43CLSiOh2PR63iFQptJqcQ6fQemW/nMcQTBEKruLWTb8G1zFMTysjge48qWekXyOgL6tYr9FDaB2D9GaNPshp7clqI7OVmFbT6tBiOrCK13UU0/U6PUjpLrCK13VspHS/To9SuvXvxdt+rIS08tFaSGvfY8/8yaCEdO2jByEdTJBrigjprY9+TaJ7Hz3K6C6ce3P2NSJa+WmdQD/56RcR3YbTek7sSkTXfnpIoDd++iCidTit58RWj0b3fnpMoKeJsWdiaeLTJKFViNZi2tqMv45Hx3bMQf8+nsZHFnqxz9+On+N9udPj6M5Fn+XjnyXdCOjaNWlz2kMmepaNacvpzSI75pGbfrvR7/ePvgejt1ZSn8fH/aMvjm5j6KrQ6XQfyhAgPeahXbsxE+16huSiHU++XLTjeZ2Ntt8y2Wj73ZiPtt7oGWn3j77kjV5oEN3F0Mmv3fWPmQej6xA9/Gf0c4iW/AjexdBZvmXcRwsPRgM/7jCfpMAPafjn/3c7DwEeEMGPtSCHccAjRPjBJ+S4FnjIjD8ahxzoA68hgJcnwCsf4EUV8HoNeCkIvMpEXsACr42Bl93AK/pQYcFeTgPLIYBFHMjSE+0N9j6lYAZY5gMsTgKWVAELwZDla8CiO2CpILDAEViWeatTzV9MCiyBBRbuAsuNgUXSyNJuYEE6sIzeKvaP6bT4dy0LwEYLYHsIsqkF2IoDbCBCtj0Bm7WALWbIxjhgOx+yCRHYOols+AS2qdq5XX2HlmBkIzOy/RrYNI5sdYc26O/KP0ModKELXehCF7rQhS70F9J/AT7DR3VcONLUAAAAAElFTkSuQmCC';

function openFileDialog() {
  return new Promise((resolve) => {
    const input = createElement('input', { type: 'file', accept: 'image/*' });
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
    choosePhoto: HAS_DOCUMENT ? openFileDialog : getSamplePhoto,
    async readPhoto(uri) {
      if (uri !== SAMPLE_PHOTO_URI) return (await fetch(uri)).arrayBuffer();
      return Uint8Array.from(atob(uri.split(',')[1]), (character) => character.charCodeAt(0))
        .buffer;
    },
  };
}
