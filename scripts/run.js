const { exec, spawnSync } = require('node:child_process');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');

// Foolscap uses none of Expo's online services, so its tools need not reach them.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };

/** Runs a shell command in the project's root, and says whether it succeeded. */
function attempt(command) {
  console.log(`\n> ${command}`);
  return spawnSync(command, { cwd: ROOT, env, shell: true, stdio: 'inherit' }).status === 0;
}

function run(command) {
  if (!attempt(command)) process.exit(1);
}

/** Starts a command beside the others. Call the result to wait for it, and to show its output and exit if it failed. */
function runAside(command) {
  const ended = new Promise((resolve) => {
    exec(command, { cwd: ROOT, env, maxBuffer: Infinity }, (error, stdout) => resolve(error && stdout + error.message));
  });
  return async () => {
    console.log(`\n> ${command}`);
    const failure = await ended;
    if (!failure) return;
    console.error(failure);
    process.exit(1);
  };
}

module.exports = { attempt, ROOT, run, runAside };
