import { isOnLocalNetwork } from '@/domain/address';

test.each(['192.168.1.5:8443', '10.0.0.2/wifi', 'openwisp', 'wifi.local', 'wifi.shop.lan', '[fd00::1]:8443'])(
  'a dashboard at %s needs local network access',
  (host) => expect(isOnLocalNetwork(`https://${host}`)).toBe(true),
);

test.each(['wifi.example.com', '203.0.113.9', 'local.example/a.local', '10.example.com', '[2001:db8::1]'])(
  'a dashboard at %s does not',
  (host) => expect(isOnLocalNetwork(`https://${host}`)).toBe(false),
);
