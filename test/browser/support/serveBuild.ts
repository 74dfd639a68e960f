import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a build on a free loopback port until the process ends, and gives its origin. */
export async function serveBuild(name: 'demo' | 'scenes') {
  const folder = `build/${name}`;
  if (!existsSync(`${folder}/index.html`))
    throw new Error(`There is no ${folder}. Run: npm run build:${name}`);
  const server = createServer(sirv(folder)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
