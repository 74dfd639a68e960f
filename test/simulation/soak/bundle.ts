import fs from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';

export interface Patch {
  file: string;
  find: string;
  replace: string;
}

const MODULES = './test/simulation/phone/modules';

const patching = ({ file, find, replace }: Patch): Plugin => ({
  name: 'patch',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async (source) => {
      if (source.path !== path.resolve(file)) return undefined;
      const parts = (await fs.readFile(file, 'utf8')).split(find);
      if (parts.length !== 2) throw new Error(`${file} must hold exactly one “${find}”`);
      return { contents: parts.join(replace), loader: 'ts' };
    });
  },
});

/** The worker's code, with the simulated phone in place of the native modules. A patch touches no file. */
export async function bundleWorker(patch?: Patch) {
  const { outputFiles } = await build({
    entryPoints: ['test/simulation/soak/worker.ts'],
    alias: {
      'expo-notifications': `${MODULES}/expoNotifications.ts`,
      'react-native': `${MODULES}/reactNative.ts`,
    },
    plugins: patch ? [patching(patch)] : [],
    bundle: true,
    platform: 'node',
    format: 'iife',
    banner: { js: "'use strict';" },
    write: false,
  });
  return outputFiles[0]!.text;
}
