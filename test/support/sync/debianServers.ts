import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { ACCOUNT, CORS_HEADERS, listen, type Running } from './loopback';

const cors = Object.entries(CORS_HEADERS);

const lighttpdConfig = (home: string, port: number) => `
server.modules = ("mod_rewrite", "mod_setenv", "mod_auth", "mod_authn_file", "mod_webdav")
server.bind = "127.0.0.1"
server.port = ${port}
server.document-root = "${home}/site"
server.upload-dirs = ("${home}/state")
mimetype.assign = ("" => "application/json")
webdav.activate = "enable"
setenv.set-response-header = (${cors.map(([name, value]) => `"${name}" => "${value}"`).join(', ')})
auth.backend = "htpasswd"
auth.backend.htpasswd.userfile = "${home}/passwords"
$HTTP["request-method"] != "OPTIONS" {
  auth.require = ("/" => ("method" => "basic", "realm" => "dav", "require" => "valid-user"))
} else {
  # It never finishes its answer to a preflight for a path that does not exist.
  url.rewrite-once = ("" => "/")
}
`;

const APACHE_MODULES =
  'mpm_event authn_core authn_file authz_core authz_user auth_basic dav dav_fs headers filter deflate'.split(' ');

const apacheConfig = (home: string, port: number) => `
${APACHE_MODULES.map((name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`).join('\n')}
ServerRoot ${home}
ServerName 127.0.0.1
Listen 127.0.0.1:${port}
User www-data
Group www-data
PidFile ${home}/state/pid
DefaultRuntimeDir ${home}/state
ErrorLog ${home}/state/errors
DavLockDB ${home}/state/locks
DocumentRoot ${home}/site
${cors.map(([name, value]) => `Header always set ${name} "${value}"`).join('\n')}
<Directory ${home}/site>
  Dav On
  SetOutputFilter DEFLATE
  AuthType Basic
  AuthName dav
  AuthUserFile ${home}/passwords
  Require method OPTIONS
  Require valid-user
</Directory>
`;

async function start(program: string, flags: string[], config: typeof apacheConfig): Promise<Running> {
  const home = mkdtempSync(join(tmpdir(), 'foolscap-dav-'));
  for (const folder of ['', 'site', 'site/dav', 'state']) {
    mkdirSync(join(home, folder), { recursive: true });
    // Started by root, Apache serves as another user.
    chmodSync(join(home, folder), 0o777);
  }
  const digest = createHash('sha1').update(ACCOUNT.password).digest('base64');
  writeFileSync(join(home, 'passwords'), `${ACCOUNT.username}:{SHA}${digest}\n`);
  const free = await listen();
  await free.stop();
  writeFileSync(join(home, 'config'), config(home, free.port));

  const server = spawn(program, [...flags, '-f', join(home, 'config')], { stdio: ['ignore', 'ignore', 'pipe'] });
  let complaints = '';
  server.stderr.on('data', (text) => (complaints += text));
  const ended = once(server, 'exit');
  await once(server, 'spawn');
  const isUp = () => fetch(free.url, { method: 'OPTIONS' }).then(Boolean, () => false);
  while (!(await isUp())) {
    if (server.exitCode !== null) throw new Error(`${program} did not start: ${complaints}`);
    await pause(50);
  }
  async function stop() {
    server.kill();
    await ended;
    rmSync(home, { recursive: true });
  }
  return { url: `${free.url}/dav`, stop };
}

/** Debian's WebDAV servers, each started on a free loopback port with a folder of its own. */
export const DEBIAN_SERVERS = {
  lighttpd: () => start('/usr/sbin/lighttpd', ['-D'], lighttpdConfig),
  Apache: () => start('/usr/sbin/apache2', ['-DFOREGROUND'], apacheConfig),
};
