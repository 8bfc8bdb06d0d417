import { utimesSync } from 'node:fs';
import { describeGuard } from '../guardCases';
import { twins } from './twins';

const SESSION = 'a'.repeat(32);
const DRAFTS = `/var/run/rpcd/uci-${SESSION}`;
const SNAPSHOT = '/var/run/rpcd/snapshot-files';
const CONFIGS = ['wireless', 'network'];
const now = () => Math.floor(Date.now() / 1000);

/** rpcd is played by hand, with the files that its source reads and writes. */
async function guarded() {
  const { device } = twins({});
  await device.shell('device/install.sh');
  device.write('/now', `${now()}\n`);
  const staged = () => CONFIGS.filter((config) => device.has(`${DRAFTS}/${config}`));
  return {
    device,
    stage: (note) => CONFIGS.forEach((config) => device.write(`${DRAFTS}/${config}`, note)),
    arm: () => device.run('guard', 'arm', SESSION, '5'),
    apply() {
      for (const config of staged()) {
        device.write(`${SNAPSHOT}/${config}`, device.read(`/etc/config/${config}`));
        device.editAsLuci(config, 'mine', { note: device.read(`${DRAFTS}/${config}`) }, 'x');
      }
      device.erase(DRAFTS);
    },
    confirm: () => device.erase(SNAPSHOT),
    rollback() {
      for (const config of CONFIGS) device.write(`/etc/config/${config}`, device.read(`${SNAPSHOT}/${config}`));
      device.erase(SNAPSHOT);
    },
    settle: () => device.run('guard', 'settle'),
    wait: () => device.finishWaits(),
    fillFlash() {
      device.erase('/bin/cp');
      device.write('/bin/cp', '#!/bin/sh\nexit 1\n', 0o755);
    },
    async cut() {
      device.erase('/var/run');
      await device.run('guard', 'boot');
      expect(device.has('/etc/lanward-undo')).toBe(false);
    },
  };
}

describeGuard(guarded);

async function midChange() {
  const rig = await guarded();
  const before = rig.device.flash();
  rig.stage('new');
  await rig.arm();
  rig.apply();
  return { ...rig, before };
}

test('when rpcd has lost its timer, the guard rolls the change back and reloads', async () => {
  const { device, before, wait } = await midChange();
  await wait();
  expect(device.flash()).toEqual(before);
  expect(device.calls().filter((call) => call.includes('config.change'))).toHaveLength(2);
});

test('a copy whose watcher was killed is not put over settings that were saved later', async () => {
  const { device, cut } = await midChange();
  device.editAsLuci('network', 'mine', { note: 'next week' });
  utimesSync(`${device.root}/etc/config/network`, now() + 604_800, now() + 604_800);
  await cut();
  expect(CONFIGS.map((config) => device.saved(config).mine.note)).toEqual(['new', 'next week']);
});

test('a file that is dated ahead, and that only another session had staged, does not stop the undo', async () => {
  const { device, stage, arm, apply, cut } = await guarded();
  const before = device.flash();
  device.write('/var/run/rpcd/uci-other/system', 'draft');
  utimesSync(`${device.root}/etc/config/system`, now() + 604_800, now() + 604_800);
  stage('new');
  await arm();
  apply();
  await cut();
  expect(device.flash()).toEqual(before);
});

test('a copy that a power cut left unfinished is thrown away', async () => {
  const { device, cut } = await guarded();
  const before = device.flash();
  device.write('/etc/lanward-undo/812/wireless', 'radio0=wifi-de');
  await cut();
  expect(device.flash()).toEqual(before);
});

test('a file that the power cut left empty is put back', async () => {
  const { device, before, cut } = await midChange();
  device.write('/etc/config/wireless', '');
  await cut();
  expect(device.flash()).toEqual(before);
});

test.each([[[]], [['arm']], [['arm', '../../../etc/config', '90']], [['arm', SESSION, '9;reboot']]])(
  'the guard refuses the arguments %j and changes nothing',
  async (args) => {
    const { device, stage } = await guarded();
    stage('new');
    const before = device.flash();
    expect(await device.run('guard', ...args)).toMatchObject({ code: 2 });
    expect([device.flash(), device.has(`${DRAFTS}/wireless`)]).toEqual([before, true]);
  },
);
