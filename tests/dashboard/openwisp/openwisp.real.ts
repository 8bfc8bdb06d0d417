import { describeDashboard } from '../suites';
import { startRealServer } from './realBench';

let server: Awaited<ReturnType<typeof startRealServer>>;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

describeDashboard('OpenWISP', () => server.bench());
