// Checks the permissions of a release build and the bundles that `npm run build:app` wrote.
import { inspectBundle } from './release/bundles.js';
import { readPermissions } from './release/permissions.js';
import { findBundleErrors, findPermissionErrors } from './release/rules.js';

for (const [platform, permissions] of Object.entries(await readPermissions())) {
  const bundle = await inspectBundle(platform);
  console.log(
    `${platform}: ${bundle.bytecode.length} bytes, ${bundle.modulePaths.length} modules, ${permissions.length} permissions`,
  );

  const errors = [...findPermissionErrors(platform, permissions), ...findBundleErrors(bundle)];
  for (const error of errors) console.error(`${platform}: ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}
