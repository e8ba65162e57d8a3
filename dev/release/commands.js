import { execa } from 'execa';

export const PROJECT_DIRECTORY = new URL('../..', import.meta.url);

const ENVIRONMENT = {
  API_URL: 'https://api.bilberry.example',
  GOOGLE_MAPS_ANDROID_KEY: 'example-key',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

/** Runs `command` with example release settings, overridden by `env`, and returns its output. */
export async function runProjectCommand(command, args, env) {
  const { stdout } = await execa(command, args, {
    cwd: PROJECT_DIRECTORY,
    preferLocal: true,
    env: { ...ENVIRONMENT, ...env },
  });
  return stdout;
}
