const { installPackages } = require('./install');
const { run } = require('./run');

installPackages();
run(['npx expo start', ...process.argv.slice(2)].join(' '));
