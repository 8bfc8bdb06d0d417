import { readAbleChannels, scanAround } from '@/api/openwrt/read/channels';
import recorded from '../../fixtures/openwrt/experiments/scan.json';

const radio = (band) => ({ name: 'radio0', band });
const ask = async ([[, method]]) => {
  const [status, data] = recorded.find(({ call }) => call[1] === method).reply;
  return [{ status, data }];
};

test('a recorded scan gives the networks of the radio’s own band, but for the site’s own', async () => {
  const heard = await scanAround(ask, radio('2.4'), new Set(['02:00:00:00:00:00']));
  expect(heard).toEqual([{ band: '2.4', channel: 1, width: 20, signalDbm: -30 }]);
});

test('a radio that refuses to scan, or lists no channel of its band, has told nothing', async () => {
  const refuse = async () => [{ status: 4, data: undefined }];
  expect(await scanAround(refuse, radio('5'), new Set())).toBeUndefined();
  expect([await readAbleChannels(ask, radio('2.4')), await readAbleChannels(ask, radio('5'))]).toEqual([
    [1, 2, 3],
    undefined,
  ]);
});
