import { link } from '@/platform/link';

const mockReadLink = jest.fn();
jest.mock('@/modules/lan-link', () => ({ lanLink: { readLink: () => mockReadLink() } }));
jest.mock('expo-network', () => ({
  NetworkStateType: { CELLULAR: 'CELLULAR' },
  getNetworkStateAsync: async () => ({ type: 'CELLULAR' }),
}));

it('reports Wi-Fi without internet, while mobile data is the default route', async () => {
  mockReadLink.mockResolvedValue({ address: '192.168.1.50', prefix: 24, vpn: false });
  expect(await link.read()).toEqual({ wifi: { address: '192.168.1.50', prefix: 24 }, mobileData: true, vpn: false });
});

it.each([{ address: null }, {}])('reports no Wi-Fi for %j', async (address) => {
  mockReadLink.mockResolvedValue({ ...address, prefix: 0, vpn: true });
  expect(await link.read()).toEqual({ wifi: null, mobileData: true, vpn: true });
});
