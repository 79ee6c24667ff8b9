import 'expo-router/entry';

// The router loads these at once. Naming them puts all that they need in the entry script, so that the rest can wait.
import './app/+not-found';
import './app/_layout';
import './app/index';
import './app/project/[id]/(tabs)/_layout';
import './app/project/[id]/_layout';
import { loadScriptsOnDemand } from './src/platform/laterScripts';

loadScriptsOnDemand();
