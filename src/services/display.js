import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

let keepAwakeCount = 0;
let brightnessRequestCount = 0;
let savedBrightness = null;

// Brightness calls run one at a time, so that a quick exit cannot restore before the raise.
let brightnessQueue = Promise.resolve();

function logFailure(error) {
  console.warn(`Display call failed: ${error.message}`);
}

function enqueueBrightnessCall(changeBrightness) {
  brightnessQueue = brightnessQueue.then(changeBrightness).catch(logFailure);
}

async function setFullBrightness() {
  if (Platform.OS === 'ios') savedBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

/** Android overrides only the app's window. iOS changes the system value and cannot undo that. */
function restoreBrightness() {
  return Platform.OS === 'ios'
    ? Brightness.setBrightnessAsync(savedBrightness)
    : Brightness.restoreSystemBrightnessAsync();
}

/** Each method returns the function that undoes it. Requests may overlap. */
export const display = {
  raiseBrightness() {
    brightnessRequestCount += 1;
    if (brightnessRequestCount === 1) enqueueBrightnessCall(setFullBrightness);
    return () => {
      brightnessRequestCount -= 1;
      if (brightnessRequestCount === 0) enqueueBrightnessCall(restoreBrightness);
    };
  },

  keepAwake() {
    keepAwakeCount += 1;
    const tag = `request-${keepAwakeCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(logFailure);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(logFailure);
    };
  },
};
