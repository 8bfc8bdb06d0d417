import { useState, type ReactElement, type ReactNode } from 'react';
import type { DeviceFinder } from '@/api/SiteApi';
import { Card } from '@/components/layout/Card';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { foundCaption } from '@/components/devices/FoundCard';
import { SearchResults } from '@/components/devices/SearchResults';
import { UnlockSheet } from '@/components/devices/UnlockSheet';
import { useDeviceSearch } from '@/components/devices/useDeviceSearch';
import { Row } from '@/components/layout/Row';
import { canAdopt } from '@/domain/setupChoices';
import { findListed } from '@/store/siteList';
import { showToast } from '@/store/toast';
import type { FoundDevice } from '@/types/discovery';
import { SiteError } from '@/types/errors';
import type { Site } from '@/types/site';
import { ForgottenPassword } from './ForgottenPassword';

export interface SiteHolder extends FoundDevice {
  site: NonNullable<FoundDevice['site']>;
  /** Set when this phone has the site already. */
  listed?: Site;
}

const IN_NO_SITE = 'That device is not part of a Lanward site. Pick another, or set it up as a new network.';

interface Props {
  finder: DeviceFinder;
  intro?: ReactNode;
  /** If it rejects, the reason shows under the password. */
  onUnlocked: (device: SiteHolder) => void | Promise<void>;
}

/** Finds a site's devices and unlocks the one that the owner picks. It fills a `<Screen scroll={false}>`. */
export function PickAndUnlock({ finder, intro, onUnlocked }: Props): ReactElement {
  const search = useDeviceSearch(finder);
  const [picked, setPicked] = useState<FoundDevice | null>(null);

  async function unlock({ id }: FoundDevice, password: string): Promise<void> {
    const { site, ...device } = await search.unlock(id, password);
    if (!site) throw new SiteError('refused', IN_NO_SITE);
    search.stop();
    await onUnlocked({ ...device, site, listed: await findListed(site.recordId) });
    setPicked(null);
  }

  return (
    <>
      <SearchResults
        search={search}
        intro={intro}
        devices={search.devices.filter((device) => !canAdopt(device))}
        emptyHint="Devices that have never been set up are not listed here."
        onTyped={(device) => (canAdopt(device) ? showToast(IN_NO_SITE) : setPicked(device))}
        renderDevice={(device) => (
          <Card flush>
            <Row
              title={device.name}
              caption={foundCaption(device)}
              leading={<DeviceIcon type={device.type} />}
              onPress={() => setPicked(device)}
            />
          </Card>
        )}
      />
      {picked && (
        <UnlockSheet
          title={`Unlock ${picked.name}`}
          message={`Enter the admin password that was chosen when the site was set up. It goes only to the device at ${picked.ip}.`}
          fieldLabel="Admin password"
          onSubmit={(password) => unlock(picked, password)}
          onClose={() => setPicked(null)}
        >
          <ForgottenPassword keptOnDevices />
        </UnlockSheet>
      )}
    </>
  );
}
