const { run } = require('./run');

run('npx expo export --platform web --output-dir dist/web');
