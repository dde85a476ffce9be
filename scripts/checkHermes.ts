// npm run check:hermes -- [FILE...]   The engine must give the same reports on the Hermes VM as on Node.
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { sourceOf } from '../src/formats/bytes';
import { soundPackages } from '../support/soundPackages';
import { fullReport } from './hermes/fullReport';
import { compileForHermes } from './hermes/runOnHermes';

async function main() {
  const onHermes = compileForHermes('scripts/hermes/reportEntry.ts');
  const packages = [
    ...Object.entries(soundPackages()),
    ...process.argv.slice(2).map((path) => [path, readFileSync(path)] as const),
  ];
  let failed = 0;
  for (const [name, bytes] of packages) {
    const expected = JSON.parse(JSON.stringify(await fullReport(sourceOf(bytes), name)));
    const found = onHermes<Record<string, unknown>>(name, bytes);
    const differing = Object.keys({ ...expected, ...found }).filter(
      (key) => !isDeepStrictEqual(found[key], expected[key]),
    );
    if (differing.length === 0) continue;
    failed++;
    console.log(`${name} differs in: ${differing.join(', ')}`, found.crashed ?? '');
  }
  console.log(`hermes: ${packages.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main();
