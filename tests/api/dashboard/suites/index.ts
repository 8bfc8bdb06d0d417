// Everything that must hold on both the lab's dashboard and a real OpenWISP.
import { DASHBOARD_LOGIN } from '@/lab/dashboard';
import { describeSiteApi } from '@/tests/api/contract/siteApiContract';
import { connect, type Bench, type Connected } from '../bench';
import { monitoringTests } from './monitoring';
import { pushTests } from './pushes';
import { renderingTests } from './rendering';
import { signInTests } from './signIn';

export type World = Bench & Connected;

export function describeDashboard(server: string, openBench: () => Promise<Bench>) {
  describeSiteApi(server, async () => {
    const bench = await openBench();
    return { api: (await connect(bench)).api, signIn: DASHBOARD_LOGIN, settle: bench.settle, stop: bench.stop };
  });

  describe(server, () => {
    const world = {} as World;
    beforeEach(async () => {
      const bench = await openBench();
      Object.assign(world, bench, await connect(bench));
      await world.poll();
    });
    afterEach(async () => {
      await world.api.close();
      await world.stop();
    });

    describe('what a device is sent', () => renderingTests(world));
    describe('pushes', () => pushTests(world));
    describe('monitoring', () => monitoringTests(world));
    // Last, because it ends by using up the day's sign-ins.
    describe('signing in', () => signInTests(world));
  });
}
