// Runs a script on the Hermes VM, which has no file API: its input is appended to the compiled bytecode.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BINARIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string] ?? '';
const tool = (name: string) => join(dirname(require.resolve('hermes-engine-cli/package.json')), BINARIES, name);

// Hermes 0.12 has these. It lacks classes, async arrows and a fresh `let` for each turn of a loop.
const NATIVE_SYNTAX = [
  'regenerator',
  'async-to-generator',
  'for-of',
  'spread',
  'destructuring',
  'typeof-symbol',
  'template-literals',
];

/** Compiles an entry that calls `serve` of ./guest, and returns a way to run it. */
export function compileForHermes(entry: string): <T>(args: unknown, file: Uint8Array) => T {
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  const [source, compiled, program] = ['script.js', 'script.hbc', 'run.hbc'].map((name) => join(folder, name));
  const [bundle] = buildSync({ entryPoints: [entry], bundle: true, write: false, target: 'es2020' }).outputFiles;
  const presets = [
    ['@babel/preset-env', { targets: 'ie 11', exclude: NATIVE_SYNTAX.map((name) => `transform-${name}`) }],
  ];
  writeFileSync(source, transformSync(bundle.text, { presets, configFile: false, compact: false })?.code ?? '');
  execFileSync(tool('hermesc'), ['-O', '-w', '-emit-binary', '-out', compiled, source]);

  return (args, file) => {
    writeFileSync(program, Buffer.concat([readFileSync(compiled), Buffer.from(`${JSON.stringify(args)}\0`), file]));
    return JSON.parse(execFileSync(tool('hermes'), [program], { encoding: 'utf8', maxBuffer: 2 ** 30 }));
  };
}
