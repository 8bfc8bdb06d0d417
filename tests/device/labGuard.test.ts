import { armCall, DISARM } from '@/api/openwrt/helpers/guard';
import { labWith, signIn } from '../lab/support';
import { describeGuard } from './guardCases';

describeGuard(async () => {
  const { clock, lab, device } = labWith({});
  const call = await signIn(lab, device);
  return {
    device,
    async stage(note) {
      for (const config of ['wireless', 'network'])
        await call('uci', 'set', { config, section: 'mine', values: { note } });
    },
    arm: () => call(...armCall(call.session, 90_000)),
    apply: () => call('uci', 'apply', { rollback: true, timeout: 90 }),
    confirm: () => call('uci', 'confirm'),
    rollback: () => call('uci', 'rollback'),
    settle: () => call(...DISARM),
    wait: () => clock.advance(40_000),
    fillFlash: () => (device.lacksRoom = true),
    cut: () => device.reboot(),
  };
});
