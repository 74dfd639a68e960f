// Run after the export: fails if a phone's bundle holds anything meant only for development.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

const EXPORT = 'build/phones';
const HERMES_MAGIC = 'c61fbc03c103191f';
const DEVELOPMENT_ONLY = /^(dev\/|test\/|index\.web\.|node_modules\/react-(dom|native-web)\/)/;

const read = (file: string) => fs.readFileSync(path.join(EXPORT, file));
const { fileMetadata } = JSON.parse(read('metadata.json').toString());

for (const platform of ['android', 'ios']) {
  const { bundle } = fileMetadata[platform];
  assert.equal(
    read(bundle).toString('hex', 0, 8),
    HERMES_MAGIC,
    `${bundle} is not Hermes bytecode`,
  );

  const { sources }: { sources: string[] } = JSON.parse(read(`${bundle}.map`).toString());
  const modules = sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
  // Also proves that the paths have the form that the pattern expects.
  assert(modules.includes('src/notifications/expoNotifier.ts'), `${bundle} lacks the notifier`);

  const strays = modules.filter((module) => DEVELOPMENT_ONLY.test(module));
  assert.deepEqual(strays, [], `${bundle} holds development code: ${strays.join(', ')}`);
  console.log(`${platform}: ${modules.length} modules, none of them for development only`);
}
