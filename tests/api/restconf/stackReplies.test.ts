import { readFileSync } from 'node:fs';
import { toDetail, toHardware, toStackReading } from '@/api/restconf/replies';

const node = (unit, ports = [], rest = {}) => ({
  'chassis-number': unit,
  'node-state': 'state-ready',
  'serial-number': `S${unit}`,
  'stack-ports': ports.map(([state, neighbour]) => ({ 'port-state': `link-${state}`, 'switch-nbr-port': neighbour })),
  ...rest,
});
const read = (...nodes) => toStackReading({ 'stack-node': nodes });

test('members come in unit order, without empty slots, whatever leaves are absent', () => {
  const { members } = read(
    node(3, [], { 'node-state': 'state-version-mismatch', role: 'role-unknown' }),
    node(2, [], { 'node-state': 'state-provisioned' }),
    node(1, [], { role: 'role-active', priority: 0 }),
  );
  expect(members).toMatchObject([
    { unit: 1, role: 'active', priority: 0, ready: true },
    { unit: 3, role: 'member', ready: false },
  ]);
});

test('a ring of two has two cables, each reported from both ends', () => {
  const twice = (neighbour) => Array(2).fill(['up', neighbour]);
  expect(read(node(1, twice(2)), node(2, twice(1))).links).toEqual(Array(2).fill({ fromUnit: 1, toUnit: 2, up: true }));
});

test.each([0, 1])('a broken cable is found when its far end names neighbour %i', (named) => {
  expect(read(node(1, [['down', 0]]), node(2, [['no-cable', 0]]), node(3, [['down', named]])).links).toEqual([
    { fromUnit: 1, toUnit: 3, up: false },
  ]);
});

test('a reply without members is no stack, and a missing detail is blank', () => {
  expect(() => toStackReading('<html>')).toThrow(/No switch stack/);
  expect(toDetail({})).toEqual({
    uptimeSeconds: null,
    cpuPercent: null,
    memory: null,
    ports: [],
    radios: [],
    events: [],
  });
});

// Replies that others recorded are not ours to ship. STACK_SAMPLES names a folder of them.
const folder = process.env.STACK_SAMPLES;
if (folder)
  test('replies of a real Catalyst 9300 read', () => {
    const sample = (name) => Object.values(JSON.parse(readFileSync(`${folder}/${name}.json`, 'utf8')))[0];
    const { members, links } = toStackReading(sample('real-stack-standalone'));
    expect([members, links]).toMatchObject([[{ unit: 1, role: 'active', priority: 15, ready: true }], []]);
    expect(toHardware(sample('real-hardware-standalone'))).toMatchObject({
      modelsBySerial: { [members[0].serial]: 'C9300-48UXM' },
      firmware: 'IOS XE 17.15.6',
      uptimeSeconds: 3600,
    });
    expect(
      toStackReading(sample('made-stack-3-half-ring'))
        .links.map(({ up }) => up)
        .sort(),
    ).toEqual([false, true, true]);
  });
