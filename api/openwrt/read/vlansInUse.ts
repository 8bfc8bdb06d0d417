// The VLANs and addresses that a device's owner already uses, which a new network must keep clear of.
import { inSameSubnet } from '@/domain/address';
import { isOwned, text, type UciSection } from '../uci';
import { poolOn } from './layout';
import type { Snapshot } from './snapshot';
import { portEntries, portName, wiringOf, type Attachment } from './wiring';

const SUBNET_PREFIX = 24;

function vlansOf(sections: UciSection[], attachment: Attachment): number[] {
  const { tagOf } = wiringOf(sections);
  const onPorts = portEntries(attachment).map((entry) => tagOf(portName(entry))?.vlan);
  return [attachment.vlan, ...onPorts].flatMap((vlan) => vlan ?? []);
}

const ownersAttachments = (sections: UciSection[]): Attachment[] =>
  wiringOf(sections).attachments.filter(({ section }) => !isOwned(section));

export const ownersVlans = ({ sections }: Snapshot): number[] => [
  ...ownersAttachments(sections).flatMap((attachment) => vlansOf(sections, attachment)),
  ...sections
    .filter((section) => section.config === 'network' && !isOwned(section))
    .flatMap(({ options }) => [options.vlan, options.vid].flatMap((vlan) => Number(text(vlan)) || [])),
];

/** The owner has set the device up to give out addresses there. */
export const ownerServes = ({ sections }: Snapshot, vlan: number): boolean =>
  ownersAttachments(sections).some((one) => vlansOf(sections, one).includes(vlan) && poolOn(sections, one));

/** `subnet` is the first three parts of a /24. */
export const usesSubnet = ({ sections, interfaces = [] }: Snapshot, subnet: string): boolean =>
  [
    ...interfaces.flatMap((live) => live['ipv4-address']),
    ...wiringOf(sections).attachments.flatMap(({ addresses }) =>
      addresses.map((address) => ({ address, mask: SUBNET_PREFIX })),
    ),
  ].some(({ address, mask }) => inSameSubnet(address, `${subnet}.1`, Math.min(mask, SUBNET_PREFIX)));
