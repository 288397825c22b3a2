// `node scripts/run.js NAME ...` runs scripts/commands/NAME.ts. This is the one script in plain
// JavaScript, because on a fresh clone it has to install what runs the others.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);

function installDependencies() {
  const stamp = new URL('node_modules/.installed-lockfile', root);
  const lockfile = readFileSync(new URL('package-lock.json', root));
  const wanted = createHash('sha256').update(lockfile).digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  console.error('Installing dependencies…');
  const command = existsSync(new URL('node_modules', root)) ? 'install --no-save' : 'ci';
  // The flags undo what a calling npm passes down, as in `npm pack --dry-run` or `npm install -g`.
  execSync(`npm ${command} --include=dev --global=false --dry-run=false --loglevel=error`, {
    cwd: root,
    // This install runs `prepare` in its turn, which must not start another.
    env: { ...process.env, _PACOTE_NO_PREPARE_: '' },
    stdio: ['ignore', process.stderr, process.stderr],
  });
  writeFileSync(stamp, wanted);
}

const [name, ...args] = process.argv.slice(2);

// npm runs `prepare` after every install, but only an install from a git URL, which npm marks with
// this variable, has to build there.
if (name === 'prepare' && !process.env._PACOTE_NO_PREPARE_) process.exit();

try {
  installDependencies();
  const { register } = await import('tsx/esm/api');
  register();
  /** @type {{ main(args: string[]): Promise<void> }} */
  const command = await import(`./commands/${name === 'prepare' ? 'build' : name}.ts`);
  await command.main(args);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
