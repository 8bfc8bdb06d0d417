import { adoptionOrder, isUnused, primaryChoices, selectionFault } from '@/domain/setupChoices';
import { found } from './found';

const ap = found('ap');
const wired = found('switch', { type: 'switch' });
const extender = found('extender', { type: 'extender' });

test('a switch may be primary, but an access point is needed too', () => {
  expect(selectionFault([])).toMatch(/Tick the devices/);
  expect(selectionFault([wired, extender])).toMatch(/access point too/);
  expect(selectionFault([wired, ap])).toBeNull();
  expect(primaryChoices([extender, wired, ap])).toEqual([ap, wired]);
  expect(adoptionOrder([ap, wired], 'switch')).toEqual([wired, ap]);
});

test('an access point leads when the primary is not among the chosen', () => {
  expect(adoptionOrder([wired, ap], 'unticked')).toEqual([ap, wired]);
});

test('only a new device that serves nobody is suggested', () => {
  const others = [{ inUse: true }, { access: 'needsPassword' }, { access: 'otherSite' }, { replacesDeviceId: 'old' }];
  expect([ap, ...others.map((fields) => found('other', fields))].filter(isUnused)).toEqual([ap]);
});
