import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import process from 'node:process';
import { promisify } from 'node:util';

const INPUTS = ['app.json', 'package.json', 'assets', 'locales', 'plugins'];

/** Writes both native projects into a temporary folder. It needs no network and no phone SDK. */
export async function prebuild() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'morrowkin-prebuild-'));
  const expo = path.resolve('node_modules/expo');
  for (const input of INPUTS) fs.cpSync(input, path.join(folder, input), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'), 'junction');

  await promisify(execFile)(
    process.execPath,
    [`${expo}/bin/cli`, 'prebuild', '--no-install', '--template', `${expo}/template.tgz`],
    { cwd: folder, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );

  return {
    bytes: (file: string) => fs.readFileSync(path.join(folder, file)),
    text: (file: string) => fs.readFileSync(path.join(folder, file), 'utf8'),
    remove: () => fs.rmSync(folder, { recursive: true }),
  };
}
