import { execa } from 'execa';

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

/** Serves the production entry, with the real device adapters, to a phone. */
export function startPhoneBundler({ port, publicHost, apiUrl }) {
  return startExpo({
    projectDirectory: new URL('..', import.meta.url),
    args: ['--port', port],
    env: { API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost },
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
