import { CRONTAB_PATH, EXPIRY_CRON_LINE } from '@/api/openwrt/plan/expiryJob';
import { labWith } from '../lab/support';
import { describeJobs } from './jobCases';

describeJobs(async (spec) => {
  const { clock, device } = labWith(spec);
  const nextMinute = (Math.floor(clock.now() / 60_000) + 1) * 60;
  return {
    device,
    nextMinute,
    run: async (job) => device.programs.get(`/usr/libexec/lanward/${job}`)([]),
    finishWaits: () => clock.advance(30_000),
    password: () => device.password,
    setPassword: (password) => (device.password = password),
    announced: () => device.preparation.announced,
    isBlinking: () => device.blinking,
    async runExpiryLine(minute = nextMinute) {
      await clock.advance(10_000);
      device.clockBehindMs = (nextMinute - minute) * 1000;
      const reload = jest.spyOn(device.netifd, 'reload');
      device.files.set(CRONTAB_PATH, `${EXPIRY_CRON_LINE}\n`);
      device.cron.restart();
      await clock.advance(nextMinute * 1000 - clock.now());
      return { reloaded: reload.mock.calls.length > 0 };
    },
  };
});
