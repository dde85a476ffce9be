// Installs the dependencies when they are missing or out of date. Plain JavaScript, since nothing is installed yet.
const { execSync } = require('node:child_process');
const { existsSync, statSync } = require('node:fs');

const LOCK = 'package-lock.json';
const INSTALLED = 'node_modules/.package-lock.json';

if (!existsSync(INSTALLED) || (existsSync(LOCK) && statSync(LOCK).mtimeMs > statSync(INSTALLED).mtimeMs)) {
  // An unpacked `npm pack` has no lock file.
  execSync(`npm ${existsSync(LOCK) ? 'ci' : 'install'} --include=dev --no-audit --no-fund`, { stdio: 'inherit' });
}
