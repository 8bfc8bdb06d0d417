import fc from 'fast-check';
import { findClash, overlap, quietest, spotOn } from '@/domain/channels';
import { legalChannels, nearestLegal } from '@/domain/legalChannels';

const radio = (deviceId, band, channel, width, country = 'GB') => ({
  ...{ deviceId, band, channel, width },
  options: legalChannels(band, country),
});
const after = (radios, { fix }) =>
  radios.map((one) => {
    const move = fix.find(({ deviceId, band }) => deviceId === one.deviceId && band === one.band);
    return move ? { ...one, ...spotOn(move.band, move.channel) } : one;
  });

test.each([
  ['2.4', 1, 20, 6, 20, 0],
  ['2.4', 1, 20, 3, 20, 0.5],
  ['2.4', 1, 40, 5, 20, 1],
  ['2.4', 11, 40, 1, 20, 0],
  ['5', 36, 80, 44, 40, 1],
  ['5', 36, 40, 40, 40, 1],
  ['5', 40, 40, 44, 40, 0],
  ['5', 153, 80, 157, 40, 1],
  ['5', 64, 160, 36, 20, 1],
])(
  'on %s GHz, channel %i at %i MHz and %i at %i MHz overlap by %d',
  (band, one, oneWidth, other, otherWidth, share) => {
    expect(overlap({ band, channel: one, width: oneWidth }, { band, channel: other, width: otherWidth })).toBe(share);
  },
);

test.each([
  ['GB', [36, 44]],
  ['JP', [36, 44]],
  ['US', [36, 44, 149, 157]],
  ['PK', [149, 157]],
  ['AM', []],
])('the radar-free 5 GHz channels of %s are %j', (country, channels) => {
  expect(legalChannels('5', country)).toEqual(channels);
});

test('two devices stay apart when a new country takes their channels away', () => {
  expect([149, 157].map((channel) => nearestLegal('5', channel, legalChannels('5', 'DE')))).toEqual([36, 44]);
});

test('a loud neighbour counts for more than several faint ones, and the site’s own devices for more than either', () => {
  const heard = (channel, signalDbm) => ({ ...spotOn('2.4', channel), signalDbm });
  const neighbours = [heard(1, -45), heard(6, -88), heard(6, -85), heard(6, -87), heard(11, -60)];
  expect(quietest('2.4', [1, 6, 11], [], neighbours)).toBe(6);
  expect(quietest('2.4', [1, 6, 11], [spotOn('2.4', 6), spotOn('2.4', 11)], neighbours)).toBe(1);
});

test('a fix moves as few radios as it can, and four devices on three channels are left alone', () => {
  const on = (...channels) => channels.map((channel, index) => radio(`ap${index}`, '2.4', channel, 20));
  expect(findClash(on(1, 1, 6))).toEqual({
    deviceIds: ['ap0', 'ap1'],
    fix: [{ deviceId: 'ap1', band: '2.4', channel: 11 }],
  });
  expect([findClash(on(1, 6, 11, 1)), findClash(on(1, 5, 9, 13))]).toEqual([null, null]);
});

test('two wide 5 GHz channels are both narrowed where there is room for only one', () => {
  const wide = (country) => ['a', 'b'].map((id) => radio(id, '5', 36, 80, country));
  expect(findClash(wide('GB')).fix.map(({ channel }) => channel)).toEqual([36, 44]);
  expect(findClash(wide('US')).fix).toEqual([{ deviceId: 'b', band: '5', channel: 149 }]);
});

test('a fix uses only legal channels and lessens the overlap', () => {
  const spots = fc.oneof(
    fc.tuple(fc.constant('2.4'), fc.integer({ min: 1, max: 13 }), fc.constantFrom(20, 40)),
    fc.tuple(fc.constant('5'), fc.constantFrom(36, 40, 48, 52, 100, 149), fc.constantFrom(20, 40, 80)),
  );
  const total = (radios) =>
    radios
      .flatMap((one, index) => radios.slice(index + 1).map((other) => overlap(one, other)))
      .reduce((a, b) => a + b, 0);
  fc.assert(
    fc.property(fc.array(spots, { maxLength: 8 }), fc.constantFrom('GB', 'US', 'AM'), (held, country) => {
      const radios = held.map(([band, channel, width], index) => radio(`ap${index}`, band, channel, width, country));
      const clash = findClash(radios);
      if (!clash) return;
      expect(clash.fix.filter(({ band, channel }) => !legalChannels(band, country).includes(channel))).toEqual([]);
      expect(total(after(radios, clash))).toBeLessThan(total(radios));
    }),
    { seed: 12, numRuns: 300 },
  );
});
