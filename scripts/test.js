const { installBrowser, installPackages } = require('./install');
const { run } = require('./run');

installPackages();
installBrowser();
run('npm run lint');
run('npm run typecheck');
run('npm run build:cli');
run('npx jest --ignoreProjects slow');
run('npm run build:web');
run('npx playwright test --project phone --project tablet');
