// Copies device/ to a new device over SSH, runs prepare.sh there, and saves its label for printing.
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { labelPage } from './deviceLabel';

const USAGE = 'Usage: npm run prepare:device -- ADDRESS[:PORT] ap|router|extender|switch [--serial S] [--secret S]';
const SSH_FAILED = 255;
// Every new device answers at the same address with a key of its own, so remembering one would only block the next.
const SSH_OPTIONS = ['StrictHostKeyChecking=no', 'UserKnownHostsFile=/dev/null', 'LogLevel=ERROR', 'ConnectTimeout=15'];

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

const [address = '', ...choices] = process.argv.slice(2);
// The choices become part of a command line on the device.
if (!/^\w[\w.-]*(:\d+)?$/.test(address) || choices.length === 0 || !choices.every((word) => /^[\w-]+$/.test(word)))
  stop(USAGE);

const archive = spawnSync('tar', ['-cf', '-', '--format=ustar', 'device']);
if (archive.status !== 0) stop('Could not pack the device folder. Check that tar is installed.');

const command = `cd "$(mktemp -d)" && tar -xf - && sh device/prepare.sh ${choices.join(' ')}`;
const { error, status, stdout } = spawnSync(
  'ssh',
  [...SSH_OPTIONS.flatMap((option) => ['-o', option]), `ssh://root@${address}`, command],
  { input: archive.stdout, stdio: ['pipe', 'pipe', 'inherit'], encoding: 'utf8' },
);
if (error && status === null) stop('Could not start ssh. Check that it is installed.');
if (status === SSH_FAILED) stop(`Could not sign in to ${address}. Connect this computer to one of its LAN ports.`);
process.stdout.write(stdout);
if (status !== 0) process.exit(1);

const label = labelPage(stdout);
if (label) {
  const file = resolve(`label-${label.serial}.html`);
  writeFileSync(file, label.html, { mode: 0o600 });
  console.log(`Print the label: ${file}`);
}
