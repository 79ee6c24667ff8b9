import { serveApp } from '../../cli/serve';
import { PORT, WEB_ROOT } from './site';

void serveApp(WEB_ROOT, PORT);
