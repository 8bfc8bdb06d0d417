import { FAKE_ADMIN } from '@/mocks/fakeData';
import { createFakeSite } from '@/mocks/fakeSite';
import { describeSiteApi } from './siteApiContract';

describeSiteApi('the fake', async () => ({ api: createFakeSite(), signIn: FAKE_ADMIN }));

test('the fake shows a dropped device as offline after three missed polls', async () => {
  const api = createFakeSite({ dropAfterPolls: { 'device-2': 2 } });
  const seen = [];
  for (let poll = 0; poll < 5; poll++) {
    await api.getStatus();
    seen.push(api.getDevices()[1].status);
  }
  expect(seen).toEqual(['online', 'online', 'online', 'online', 'offline']);
});
