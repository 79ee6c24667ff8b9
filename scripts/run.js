const { spawnSync } = require('node:child_process');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');

// Foolscap uses none of Expo's online services, so its tools need not reach them.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a shell command in the project's root, and says whether it succeeded. */
function attempt(command) {
  console.log(`\n> ${command}`);
  const env = { ...OFFLINE, ...process.env };
  return spawnSync(command, { cwd: ROOT, env, shell: true, stdio: 'inherit' }).status === 0;
}

function run(command) {
  if (!attempt(command)) process.exit(1);
}

module.exports = { attempt, ROOT, run };
