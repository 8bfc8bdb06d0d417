// First-time setup of a lab, through the real driver, as the wizard does it.
import { createFinder, createLocalSite } from '@/api/local';
import type { Ports } from '@/api/ports';
import type { SiteApi } from '@/api/SiteApi';
import { NEW_NETWORK } from '@/domain/networks';
import type { Lab, LabPhone } from '@/lab';
import type { RuleDraft } from '@/types/client';
import type { NetworkDraft } from '@/types/network';
import type { SignIn, SiteDetails } from '@/types/site';

export const SHOP_DETAILS: SiteDetails = { name: 'Corner Shop', country: 'GB', timeZone: 'Europe/London' };
export const SHOP_ADMIN: SignIn = { username: 'owner', password: 'site-admin-pass' };
export const SHOP_WIFI: NetworkDraft = { ...NEW_NETWORK, ssid: 'Shop-WiFi', passphrase: 'shop-wifi-pass' };

export interface SetUpOptions {
  /** Lab names. Default: every wired device, stock ones too. */
  devices?: string[];
  phone?: LabPhone;
  /** Leaves the phone on the network that it was on. */
  stay?: boolean;
  clientRules?: RuleDraft[];
  installHelpers?: boolean;
  /** Default: the shop's Wi-Fi alone. The phone joins that one. */
  networks?: NetworkDraft[];
}

export async function setUpSite(
  lab: Lab,
  ports: Ports,
  { devices, phone = lab.phone, stay, clientRules, installHelpers, networks = [SHOP_WIFI] }: SetUpOptions = {},
): Promise<SiteApi> {
  const chosen = devices?.map((name) => lab.device(name)) ?? lab.devices.filter(({ spec }) => spec.type !== 'extender');
  const finder = createFinder(ports);
  const found = await Promise.all(
    chosen.map(async ({ address, password }) => {
      const device = await finder.findByAddress(address);
      return password === null ? device : finder.unlock(device.id, password);
    }),
  );
  const api = await createLocalSite(ports, {
    details: SHOP_DETAILS,
    admin: SHOP_ADMIN,
    networks,
    clientRules,
    finder,
  });
  const failed = (
    await api.adopt(
      found.map(({ id }) => id),
      { installHelpers },
    )
  ).find(({ state }) => state !== 'done');
  if (failed) throw new Error(`${failed.name}: ${failed.message}`);
  if (stay) return api;
  if (!phone.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase, chosen[0]))
    throw new Error('The phone could not join the new network.');
  await api.closeSetupNetworks();
  await api.getStatus();
  return api;
}
