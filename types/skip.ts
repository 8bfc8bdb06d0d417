/** Why a device does not carry a network. `domain/skipWords.ts` has the owner's words for each. */
export type SkipReason =
  | 'band'
  | 'wpa3'
  | 'passphrase'
  | 'layout' // which of its networks is the shop's cannot be told
  | 'vlan'
  | 'vlanInUse'
  | 'providersVlan'
  | 'unserved' // a network kept apart has no gateway yet
  | 'unreached' // the gateway's tags do not get to it
  // It cannot be the gateway of guests, or of a network kept apart.
  | 'servicesOff'
  | 'firewallWouldLockOut'
  | 'noGateway'
  | 'noResolver'
  | 'noZone'
  | 'openFirewall'
  | 'noSubnet';
