// Where frames can go. A point is a port, a bridge or a Wi-Fi interface, and a frame has a VLAN tag or UNTAGGED.
export const UNTAGGED = 0;
/** The shop's cabling, as one switch. Its untagged frames are the shop's network. */
export const CABLE = 'cable';

export interface Wire {
  from: string;
  to: string;
  /** The tag that a frame arrives with, or null when it is dropped. */
  retag(tag: number): number | null;
}

export type Wiring = ReadonlyMap<string, Wire[]>;
export type Stop = [point: string, tag: number];

/** Frames with one tag at one point are those with another tag at another. */
export const splice = ([one, oneTag]: Stop, [other, otherTag]: Stop): Wire[] => [
  { from: one, to: other, retag: (tag) => (tag === oneTag ? otherTag : null) },
  { from: other, to: one, retag: (tag) => (tag === otherTag ? oneTag : null) },
];

/** Frames pass as they are. */
export function trunk(one: string, other: string, passes: (tag: number) => boolean = () => true): Wire[] {
  const retag = (tag: number): number | null => (passes(tag) ? tag : null);
  return [
    { from: one, to: other, retag },
    { from: other, to: one, retag },
  ];
}

export function toWiring(wires: Wire[]): Wiring {
  const wiring = new Map<string, Wire[]>();
  for (const wire of wires) if (!wiring.get(wire.from)?.push(wire)) wiring.set(wire.from, [wire]);
  return wiring;
}

/** Everywhere that an untagged broadcast from this point gets to, nearest first. */
export function flood(wiring: Wiring, start: string): Stop[] {
  const stops: Stop[] = [[start, UNTAGGED]];
  const seen = new Map([[start, [UNTAGGED]]]);
  for (const [point, tag] of stops) {
    for (const { to, retag } of wiring.get(point) ?? []) {
      const arriving = retag(tag);
      const tags = seen.get(to) ?? [];
      if (arriving === null || tags.includes(arriving)) continue;
      seen.set(to, [...tags, arriving]);
      stops.push([to, arriving]);
    }
  }
  return stops;
}
