import { supportDesk } from '@/domain/support';
import { FAKE_DEVICES, FAKE_SITE } from '@/mocks/fakeData';

const [device] = FAKE_DEVICES;

test('a new case carries the site and model as text, whatever they contain', () => {
  const name = 'Joe’s & Co #1 ?title=x+y 咖啡';
  const url = new URL(supportDesk({ ...FAKE_SITE, name }, device).caseUrl);
  expect(url.host).toBe('forum.openwrt.org');
  expect(url.searchParams.getAll('title')).toEqual([`Help with ${device.model}`]);
  expect(url.searchParams.get('body')).toContain(`Site: ${name}\nModel: ${device.model}`);
});

test('a public case names no address or serial number', () => {
  const dashboardUrl = 'https://wifi.example.com';
  const desk = supportDesk({ ...FAKE_SITE, mode: 'dashboard', dashboardUrl }, device);
  expect(desk).toMatchObject({ maker: 'OpenWISP', isPublic: true });
  for (const hidden of [dashboardUrl, device.ip, device.mac, device.serial])
    expect(decodeURIComponent(desk.caseUrl)).not.toContain(hidden);
});

test('a switch stack goes to Cisco, whose form is filled in by pasting', () => {
  const desk = supportDesk(FAKE_SITE, { ...device, family: 'stack' });
  expect(desk).toMatchObject({ maker: 'Cisco', isPublic: false, prefilled: false });
  expect(desk.caseText).toContain(device.model);
});
