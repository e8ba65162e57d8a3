import assert from 'node:assert/strict';
import { test } from 'node:test';
import { execa } from 'execa';
import { PROJECT_DIRECTORY, runProjectCommand } from './commands.js';

/** Evaluates app.config.js in a process that has only the variables of `env`. */
async function loadAppConfig(env) {
  const { stdout } = await execa(
    process.execPath,
    ['--print', "JSON.stringify(require('./app.config.js'))"],
    { cwd: PROJECT_DIRECTORY, env, extendEnv: false },
  );
  return JSON.parse(stdout);
}

test('needs no settings in development', async () => {
  assert.equal((await loadAppConfig({})).extra.apiUrl, 'http://localhost:3000');
});

for (const apiUrl of [undefined, 'http://api.example.com', 'https://example.com/api']) {
  test(`rejects a release with the API_URL ${apiUrl}`, async () => {
    await assert.rejects(
      loadAppConfig({ NODE_ENV: 'production', API_URL: apiUrl }),
      /Error: API_URL must be an origin/,
    );
  });
}

test('claims the invite links of an https server', async () => {
  const { ios, android } = await loadAppConfig({ API_URL: 'https://api.example.com' });

  assert.deepEqual(ios.associatedDomains, ['applinks:api.example.com']);
  assert.deepEqual(android.intentFilters[0].data, [
    { scheme: 'https', host: 'api.example.com', pathPrefix: '/invites/' },
  ]);
});

test('rejects a BUILD_NUMBER that is not an integer', async () => {
  await assert.rejects(loadAppConfig({ BUILD_NUMBER: '1.2' }), /BUILD_NUMBER .* received 1\.2/);
});

test('generates no Android manifest without a maps key', async () => {
  const introspection = runProjectCommand('expo', ['config', '--type', 'introspect'], {
    GOOGLE_MAPS_ANDROID_KEY: '',
  });

  await assert.rejects(introspection, /GOOGLE_MAPS_ANDROID_KEY is required/);
});
