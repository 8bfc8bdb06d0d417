import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { PhoneLink } from '@/api/ports';
import { lanLink } from '@/modules/lan-link';

export const link: PhoneLink = {
  // expo-network sees only the default route, which is mobile data while the Wi-Fi has no internet.
  async read() {
    const [{ address, prefix, vpn }, route] = await Promise.all([lanLink.readLink(), getNetworkStateAsync()]);
    return { wifi: address ? { address, prefix } : null, vpn, mobileData: route.type === NetworkStateType.CELLULAR };
  },
  askPermission: async () => ((await lanLink.askPermission()) ? 'granted' : 'denied'),
};
