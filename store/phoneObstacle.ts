// What on this phone may be keeping it from a site that does not answer.
import { create } from 'zustand';
import type { SiteApi } from '@/api/SiteApi';
import { isOnLocalNetwork } from '@/domain/address';
import { log } from '@/platform/log';
import { ports } from '@/platform/ports';

export type PhoneObstacle = 'permission' | 'vpn';

const useStore = create<{ api?: SiteApi; obstacle: PhoneObstacle | null }>(() => ({ obstacle: null }));

export const usePhoneObstacle = (api: SiteApi): PhoneObstacle | null =>
  useStore((found) => (found.api === api ? found.obstacle : null));

async function findObstacle(api: SiteApi): Promise<PhoneObstacle | null> {
  const { dashboardUrl } = api.getSite();
  // A dashboard on the internet needs no permission, so its owner is never prompted.
  if (api.getLastStatus().offlineSince === null || (dashboardUrl && !isOnLocalNetwork(dashboardUrl))) return null;
  const { wifi, vpn } = await ports.link.read();
  if (!wifi) return null;
  if ((await ports.link.askPermission()) === 'denied') return 'permission';
  return vpn ? 'vpn' : null;
}

/** Never rejects. */
export async function checkPhoneObstacle(api: SiteApi): Promise<void> {
  const obstacle = await findObstacle(api).catch(log.catching('reading the phone’s link'));
  useStore.setState({ api, obstacle: obstacle ?? null });
}
