import { router } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { canAdopt } from '@/domain/setupChoices';
import type { DeviceSearchState } from '@/store/deviceSearch';
import type { FoundDevice } from '@/types/discovery';
import { quoted } from '@/utils/text';
import { FoundCard } from './FoundCard';
import { NameSheet } from './NameSheet';
import { SearchResults } from './SearchResults';
import { UnlockSheet } from './UnlockSheet';

interface Props {
  search: DeviceSearchState;
  intro?: ReactNode;
  emptyHint?: string;
  offerStack?: boolean;
  notes?: ReactNode;
  /** Only one device can be picked, and it takes another's name. */
  single?: boolean;
  /** Of the devices that the site already has. */
  takenNames?: string[];
}

/** Every found device, to tick for adoption. One that cannot simply be ticked asks its question first. */
export function AdoptableList({ search, single, takenNames = [], ...words }: Props): ReactElement {
  const { devices, picks, pick, unlock, blink, rename } = search;
  const [asking, setAsking] = useState<FoundDevice | null>(null);
  const [naming, setNaming] = useState<FoundDevice | null>(null);
  const close = (): void => setAsking(null);

  const choose = useCallback(
    (device: FoundDevice, picked = false): void => {
      const simple = canAdopt(device) && (picked || !device.replacesDeviceId);
      setAsking(simple ? null : device);
      if (simple) pick([device.id], !picked, single);
    },
    [pick, single],
  );

  return (
    <>
      <SearchResults
        {...words}
        search={search}
        devices={devices}
        onTyped={choose}
        renderDevice={(device) => (
          <FoundCard
            device={device}
            picked={picks[device.id] === true}
            single={single}
            onPress={choose}
            onName={setNaming}
            onLocate={blink}
          />
        )}
      />
      {naming && (
        <NameSheet
          name={naming.name}
          otherNames={[...takenNames, ...devices.filter(({ id }) => id !== naming.id).map(({ name }) => name)]}
          onLocate={() => blink(naming.id)}
          onSave={(name) => {
            rename(naming.id, name);
            setNaming(null);
          }}
          onClose={() => setNaming(null)}
        />
      )}
      {asking?.access === 'needsPassword' && (
        <UnlockSheet
          title={`Unlock ${asking.name}`}
          message={`Enter the password that opens the admin page at ${asking.ip}, not the Wi-Fi password. Once adopted, the device keeps its own networks and takes your site’s admin password.`}
          fieldLabel="Device password"
          onSubmit={async (password) => choose(await unlock(asking.id, password))}
          onClose={close}
        />
      )}
      {asking?.access === 'otherSite' && (
        <ConfirmDialog
          visible
          title="It belongs to another site"
          message={`${quoted(asking.name)} is already set up with Lanward. Open that site with its admin password. To use the device here, remove it from that site first.`}
          confirmLabel="Open that site"
          onCancel={close}
          onConfirm={() => {
            close();
            router.push('/setup/existing');
          }}
        />
      )}
      {asking?.access === 'new' && (
        <ConfirmDialog
          visible
          danger
          title="Was this device reset?"
          message={`${quoted(asking.name)} says that it is one of your devices, but its certificate has changed. That is normal after a reset. If nobody reset it, something else may be posing as it, and adopting it would give away your passwords.`}
          confirmLabel="Yes, it was reset"
          onCancel={close}
          onConfirm={() => {
            close();
            pick([asking.id], true, single);
          }}
        />
      )}
    </>
  );
}
