const { installPackages } = require('./install');
const { ROOT, run } = require('./run');

// npm also prepares a checkout after installing its packages, when nothing needs building yet.
const isOwnInstall =
  ['ci', 'install'].includes(process.env.npm_command) && process.env.npm_config_local_prefix === ROOT;

if (!isOwnInstall) {
  installPackages();
  run('npm run build:web && npm run build:cli');
}
