// iOS drops an app's traffic to the local network until the owner allows it, which looks like equipment that is off.
import { SiteError } from '@/types/errors';
import type { PhoneLink } from './ports';

/** Shows the system's prompt the first time. */
export async function requireLocalAccess(link: PhoneLink): Promise<void> {
  if ((await link.askPermission()) === 'denied')
    throw new SiteError(
      'permission',
      'Local network access is off, so Lanward cannot reach your equipment. In the phone’s settings, turn on Local Network for Lanward.',
    );
}
