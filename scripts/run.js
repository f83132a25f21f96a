// The npm scripts. Each installs what it needs first, so that it works on a fresh clone.
import { ensureChromium, ensureNode, ensurePackages, run } from './toolchain.js';

const [name, ...extra] = process.argv.slice(2);
const build = [
  ['node', 'scripts/build-pdf-workers.js'],
  ['ng', 'build'],
];
const tasks = {
  build,
  start: build,
  test: [['vitest', 'run'], ...build, ['playwright', 'test', ...extra]],
  sync: [...build, ['cap', 'sync']],
  bench: [...build, ['node', 'bench/main.ts', ...extra]],
  check: [
    ['eslint', '.'],
    ['prettier', '--check', '.'],
    ['ngc', '-p', 'tsconfig.app.json', '--noEmit'],
  ],
  format: [['prettier', '--write', '--log-level=warn', '.']],
};

ensureNode();
ensurePackages();
if (name === 'test' || name === 'bench') ensureChromium();
for (const command of tasks[name]) {
  const status = run(...command);
  if (status !== 0) process.exit(status);
}
// In this process, so that stopping `npm start` frees the port.
if (name === 'start') await import('./serve.js');
