import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/states/Notice';
import { space } from '@/constants/theme';
import { canAdopt } from '@/domain/setupChoices';
import { beginAdoption } from '@/store/adoptionRun';
import { adoptionOptions, pickedDevices } from '@/store/deviceSearch';
import { useOpenSite, useSiteApi } from '@/store/openSite';
import type { Device } from '@/types/device';
import { countOf, quoted } from '@/utils/text';
import { AdoptableList } from './AdoptableList';
import { ChoiceWarnings } from './ChoiceWarnings';
import { HelpersOffer } from './HelpersOffer';
import { useDeviceSearch } from './useDeviceSearch';

/** With `replaced`, one device is picked to take that one's place. */
export function DiscoverAndAdopt({ replaced }: { replaced?: Device }): ReactElement {
  const api = useSiteApi();
  const search = useDeviceSearch(api);
  const devices = useOpenSite((open) => open.devices);
  const networks = useOpenSite((open) => open.networks);
  const chosen = pickedDevices(search);
  const picked = chosen.map((device) => device.id);
  const takenNames = devices
    .filter(({ id }) => !search.devices.some(({ replacesDeviceId }) => replacesDeviceId === id))
    .map(({ name }) => name);
  // A reset device needs its own confirmation, so "Select all" passes it by.
  const plain = search.devices.filter((device) => canAdopt(device) && !device.replacesDeviceId).map(({ id }) => id);
  const allPicked = plain.every((id) => search.picks[id]);

  function adopt(): void {
    search.stop();
    void beginAdoption(api, picked, { ...adoptionOptions(search), replaces: replaced?.id });
    router.replace('/setup/finish?only=latest');
  }

  const footer = (
    <>
      <HelpersOffer search={search} />
      <View style={styles.bar}>
        {plain.length > 1 && !replaced && (
          <Button
            kind="secondary"
            label={allPicked ? 'Clear' : 'Select all'}
            onPress={() => search.pick(allPicked ? picked : plain, !allPicked)}
          />
        )}
        <Button
          large
          label={replaced ? 'Replace' : picked.length > 0 ? `Adopt ${countOf(picked.length, 'device')}` : 'Adopt'}
          disabled={picked.length === 0}
          onPress={adopt}
          style={styles.adopt}
        />
      </View>
    </>
  );

  return (
    <Screen
      scroll={false}
      header={<Header title={replaced ? 'Replace device' : 'Discover'} />}
      footer={search.devices.length > 0 && !search.obstacle && footer}
    >
      <AdoptableList
        search={search}
        single={replaced !== undefined}
        takenNames={takenNames}
        offerStack={api.abilities.stacks && !replaced}
        intro={
          replaced && (
            <Notice
              tone="info"
              message={`Plug in the new device where the old one was, and pick it here. It becomes ${quoted(replaced.name)}, with the same channels and job. The old one keeps your passwords, so reset it before you pass it on.`}
            />
          )
        }
        notes={<ChoiceWarnings chosen={chosen} ssids={networks.map(({ ssid }) => ssid)} deviceNames={takenNames} />}
        emptyHint="Devices already in this site are not listed, and an extender is added by its QR code."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: space.sm }, adopt: { flex: 1 } });
