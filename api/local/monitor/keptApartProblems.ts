import { lackingGateway } from '@/domain/gateways';
import { SKIPS } from '@/domain/skipWords';
import type { WirelessNetwork } from '@/types/network';
import type { Problem } from '@/types/problem';
import { listInWords, quoted } from '@/utils/text';
import type { LocalSite } from '../device/LocalSite';

const names = (networks: WirelessNetwork[]): string => listInWords(networks.map(({ ssid }) => quoted(ssid)));

/** A network without a gateway is shown on the first access point, so that the owner is asked once. */
export function keptApartProblems(site: LocalSite, deviceId: string): Problem[] {
  const { settings, data } = site;
  const { unreachedVlans = [] } = site.member(deviceId);
  const unreached = settings.config.networks.filter(
    ({ keptApart, vlan }) => keptApart && unreachedVlans.includes(vlan),
  );
  const isFirst = site.adopted().find(({ type }) => type === 'ap')?.id === deviceId;
  const unserved = isFirst ? lackingGateway(settings, data.roster) : [];
  const problems: Problem[] = [];
  if (unserved.length > 0)
    problems.push({
      code: 'noGateway',
      detail: `Nothing gives out addresses on ${names(unserved)}, so it does not work. Send the change to give it a gateway.`,
    });
  if (unreached.length > 0)
    problems.push({
      code: 'unreached',
      detail: `It ${SKIPS.unreached.cause}, so it does not broadcast ${names(unreached)}. ${SKIPS.unreached.next} Then send the change again.`,
    });
  return problems;
}
