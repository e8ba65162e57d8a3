import { execa } from 'execa';

const APP_DIRECTORY = new URL('..', import.meta.url);
const SIGN_IN_CHECK_TIMEOUT_MS = 10_000;

/** Runs `expo start` in `projectDirectory`. If it fails, the unhandled rejection stops the stack. */
function startExpo({ projectDirectory, args, env }) {
  const subprocess = execa('expo', ['start', ...args], {
    cwd: projectDirectory,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...env },
  });
  const exit = subprocess.catch((error) => {
    if (!error.isTerminated) throw error;
  });
  return {
    async stop() {
      subprocess.kill();
      await exit;
    },
  };
}

/** Returns true after `npx expo login`, provided that Expo's servers can be reached. */
async function isSignedInToExpo() {
  const { failed } = await execa('expo', ['whoami'], {
    cwd: APP_DIRECTORY,
    preferLocal: true,
    reject: false,
    timeout: SIGN_IN_CHECK_TIMEOUT_MS,
    env: { EXPO_NO_TELEMETRY: '1' },
  });
  return !failed;
}

/**
 * Serves the production entry, with the real device adapters, to a phone. Expo Go on an iPhone
 * opens only a project of its own account, which the bundler does not report in offline mode.
 */
export async function startPhoneBundler({ port, publicHost, apiUrl }) {
  return startExpo({
    projectDirectory: APP_DIRECTORY,
    args: ['--port', port],
    env: {
      API_URL: apiUrl,
      EXPO_OFFLINE: (await isSignedInToExpo()) ? '0' : '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    },
  });
}

/** Serves the preview entry, with the fake device, to a browser. */
export function startPreviewBundler({ port, apiUrl }) {
  return startExpo({
    projectDirectory: new URL('preview', import.meta.url),
    args: ['--web', '--port', port],
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  });
}
