// The getters that answer at once, from what the phone last saw.
import { toIso } from '@/utils/time';
import type { SiteApi } from '../SiteApi';
import { isInService, toDevice } from './devices';
import type { SiteState } from './SiteState';

/** OpenWISP tells a manager neither whether they are staff nor that alerts are withheld, so this is the only sign. */
const NEVER_ALERTED =
  'The dashboard has sent this user no alerts at all, and sends them only to staff. Ask its administrator to check that the user has Staff status.';

type ListGetter = 'getDevices' | 'getClients' | 'getAlerts' | 'getWirelessNetworks' | 'getOtherNetworks';

export function createViews(
  state: SiteState,
): Pick<SiteApi, 'getSite' | 'getConfig' | 'getLastStatus' | 'getLogin' | ListGetter> {
  return {
    getSite: state.view(
      ({ config }) => [config.details],
      (details) => ({ ...state.site, ...details }),
    ),
    getLogin: state.view(
      () => [state.login.username],
      (username) => ({ username, editable: true }),
    ),
    getConfig: () => state.data.config,
    getWirelessNetworks: () => state.data.config.networks,
    getClients: () => state.data.clients,
    getAlerts: () => state.data.alerts,
    getDevices: state.view(
      ({ deviceRows, readings }) => [deviceRows, readings],
      (rows, readings) => rows.filter(isInService).map((row) => toDevice(row, readings[row.id], state.site.id)),
    ),
    getOtherNetworks: state.view(
      ({ otherNetworks, readings }) => [otherNetworks, readings],
      (networks, readings) =>
        networks.map((network) => ({
          ...network,
          deviceIds: Object.keys(readings).filter((id) => readings[id]?.ssids.includes(network.ssid)),
        })),
    ),
    getLastStatus: state.view(
      (data) => [data],
      ({ clientCount, samples, offline, lastAnswer, blocked, refusal, neverAlerted, readings }) => {
        const newest = Math.max(0, ...Object.values(readings).map((reading) => reading.measuredAt));
        const offlineSince = offline && lastAnswer !== null ? toIso(lastAnswer) : null;
        const measuredAt = newest ? toIso(newest) : null;
        const alertsInDoubt = neverAlerted ? NEVER_ALERTED : undefined;
        return { clientCount, samples, offlineSince, blocked, refusal, alertsInDoubt, measuredAt };
      },
    ),
  };
}
