import { sleep } from '@/api/clock';
import { createFinder } from '@/api/local';
import { createManualClock, smallShop } from '@/lab';
import { labPorts } from '@/mocks/nodePorts';

test('an announced device that is slow to shake hands is listed beside the quick ones', async () => {
  const clock = createManualClock();
  const lab = smallShop({ clock });
  const ports = labPorts(lab);
  const slow = lab.device('floor');
  const probe = async (target) => {
    if (target.url.startsWith(slow.url)) await sleep(clock, Math.min(5000, target.timeoutMs), target.signal);
    if (target.url.startsWith(slow.url) && target.timeoutMs < 5000)
      throw Object.assign(new Error('No answer.'), { code: 'ERR_UNREACHABLE' });
    return ports.transport.probe(target);
  };
  const finder = createFinder({ ...ports, transport: { probe, request: (it) => ports.transport.request(it) } });
  const found = await clock.run(finder.discover({ onFound: () => {} }));
  expect(found.map(({ ip }) => ip)).toContain(slow.address);
  expect(found).toHaveLength(4);
});
