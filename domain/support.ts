// Where to get help with a device, and what a new case says. It names no address, serial number or secret.
import type { Device } from '@/types/device';
import type { Site } from '@/types/site';

export interface SupportDesk {
  maker: string;
  helpUrl: string;
  /** Anyone can read a case that is posted there. */
  isPublic: boolean;
  caseUrl: string;
  /** False where the form takes nothing from a link, so the owner pastes `caseText`. */
  prefilled: boolean;
  caseText: string;
}

/** The desk for one device, or for the site as a whole when `device` is absent. */
export function supportDesk(site: Site, device?: Pick<Device, 'family' | 'model' | 'firmware'>): SupportDesk {
  const facts = { Site: site.name, Model: device?.model, Firmware: device?.firmware };
  const lines = Object.entries(facts).flatMap(([name, value]) => (value ? [`${name}: ${value}`] : []));
  const caseText = lines.join('\n');
  const query = new URLSearchParams({
    title: `Help with ${device?.model || 'my network'}`,
    body: `${caseText}\n\nWhat went wrong:\n`,
  });

  if (device?.family === 'stack')
    return {
      maker: 'Cisco',
      helpUrl: 'https://www.cisco.com/c/en/us/support/index.html',
      caseUrl: 'https://mycase.cloudapps.cisco.com/case',
      isPublic: false,
      prefilled: false,
      caseText,
    };
  const community = { isPublic: true, prefilled: true, caseText };
  return site.mode === 'dashboard'
    ? {
        maker: 'OpenWISP',
        helpUrl: 'https://openwisp.org/support/',
        caseUrl: `https://github.com/orgs/openwisp/discussions/new?category=q-a&${query}`,
        ...community,
      }
    : {
        maker: 'OpenWrt',
        helpUrl: 'https://openwrt.org/docs/guide-user/start',
        caseUrl: `https://forum.openwrt.org/new-topic?${query}`,
        ...community,
      };
}
