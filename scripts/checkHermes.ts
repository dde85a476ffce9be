// npm run check:hermes -- [--hermes VM] [FILE...]   The engine must give the same reports on Hermes as on Node.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { sourceOf } from '../src/formats/bytes';
import { soundPackages } from '../support/soundPackages';
import { fullReport } from './hermes/fullReport';
import { compileForHermes } from './hermes/runOnHermes';

const MAX_SHOWN = 5;

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;
const shown = (value: unknown) => JSON.stringify(value)?.slice(0, 200);

function differences(onNode: unknown, onHermes: unknown, path: string): string[] {
  if (!isObject(onNode) || !isObject(onHermes)) {
    return onNode === onHermes ? [] : [`  ${path}: ${shown(onNode)} on Node, ${shown(onHermes)} on Hermes`];
  }
  return Object.keys({ ...onNode, ...onHermes }).flatMap((key) =>
    differences(onNode[key], onHermes[key], `${path}.${key}`),
  );
}

async function main() {
  const { values, positionals } = parseArgs({ options: { hermes: { type: 'string' } }, allowPositionals: true });
  const onHermes = compileForHermes('scripts/hermes/reportEntry.ts', values.hermes);
  const packages = [
    ...Object.entries(soundPackages()),
    ...positionals.map((path) => [path, readFileSync(resolve(process.env.INIT_CWD ?? '.', path))] as const),
  ];
  let failed = 0;
  for (const [name, bytes] of packages) {
    const expected = JSON.parse(JSON.stringify(await fullReport(sourceOf(bytes), name)));
    const found = onHermes<{ crashed?: string }>(name, bytes);
    const faults = found.crashed ? [found.crashed] : differences(expected, found, '');
    if (faults.length === 0) continue;
    failed++;
    console.log([`${name} differs:`, ...faults.slice(0, MAX_SHOWN)].join('\n'));
  }
  console.log(`hermes: ${packages.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

void main();
