// The owner's words for a network that is on air and does not work, or could not be fully checked.
import type { Failure, ProofCode } from '@/types/failure';
import { listInWords, quoted } from '@/utils/text';

export const namesIn = ({ ssids = [] }: Failure): string => listInWords(ssids.map(quoted));

const undone = (what: string, next: string): string => `${what}, so the change was undone. ${next}`;

export const PROOF_WORDS: Record<ProofCode, (failure: Failure) => string> = {
  noAddress: (failure) =>
    undone(
      `Anyone joining ${namesIn(failure)} would get no address`,
      failure.vlan === undefined
        ? 'Check that your router is on and gives out addresses, then try again.'
        : `Nothing answers on VLAN ${failure.vlan}: set it up on your router and every switch on the way, or use VLAN 1.`,
    ),
  poolNotServed: (failure) =>
    undone(
      `Anyone joining ${namesIn(failure)} would get no address`,
      'Its DHCP and DNS service is not answering there. Restart it and try again.',
    ),
  otherServer: (failure) =>
    undone(
      `Something else already gives out addresses on VLAN ${failure.vlan}`,
      `Give ${namesIn(failure)} another VLAN under Options.`,
    ),
  noNames: (failure) =>
    undone(
      `Anyone joining ${namesIn(failure)} could not open websites by name`,
      failure.vlan === undefined
        ? 'Check this device’s DNS server in LuCI, then try again.'
        : `Check the DNS setting of VLAN ${failure.vlan} on your router, then try again.`,
    ),
  noWayOut: (failure) =>
    undone(
      `Anyone joining ${namesIn(failure)} would have no internet`,
      failure.vlan === undefined
        ? 'Check this device’s firewall and routes in LuCI, then try again.'
        : `Let VLAN ${failure.vlan} reach the internet on your router, then try again.`,
    ),
  firewallStopped: (failure) =>
    `Its firewall is not running, so ${namesIn(failure)} could not be kept from your own network. Restart the device and try again.`,
  firewallStoppedAndClosed: (failure) =>
    `Its firewall is not running, so ${namesIn(failure)} could not be kept from your own network. Starting it as it is would lock you out: ask your installer to put the device’s address in a firewall zone that accepts input.`,
  firewallUnseen: (failure) =>
    `It does not let Lanward check that its firewall keeps ${namesIn(failure)} from your own network. Install the full LuCI on it, then try again.`,
  notKeptApart: (failure) =>
    undone(
      `Its firewall did not load the rules that keep ${namesIn(failure)} from your own network`,
      'Look for errors in its firewall settings in LuCI, then try again.',
    ),
  restartRefused: () =>
    undone(
      'It refused to restart its network, which this change needs',
      'Install the full LuCI on it, then try again.',
    ),

  noInternet: (failure) =>
    `Not fully checked: it could not reach the internet at all, so try ${namesIn(failure)} yourself once you are online.`,
  notCheckable: (failure) =>
    `Not fully checked: it does not let Lanward test the connection, so try ${namesIn(failure)} yourself.`,
  bandSkipped: (failure) =>
    `Its 6 GHz radio did not start, so ${namesIn(failure)} is on its other bands only. Some countries do not allow 6 GHz.`,
};
