import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { space } from '@/constants/theme';
import { canAdopt } from '@/domain/setupChoices';
import { beginAdoption } from '@/store/adoptionRun';
import { pickedDevices } from '@/store/deviceSearch';
import { useSiteApi } from '@/store/openSite';
import { countOf } from '@/utils/text';
import { AdoptableList } from './AdoptableList';
import { HelpersOffer } from './HelpersOffer';
import { useDeviceSearch } from './useDeviceSearch';

export function DiscoverAndAdopt(): ReactElement {
  const api = useSiteApi();
  const search = useDeviceSearch(api);
  const picked = pickedDevices(search).map((device) => device.id);
  // A reset device needs its own confirmation, so "Select all" passes it by.
  const plain = search.devices.filter((device) => canAdopt(device) && !device.replacesDeviceId).map(({ id }) => id);
  const allPicked = plain.every((id) => search.picks[id]);

  function adopt(): void {
    search.stop();
    void beginAdoption(api, picked, { installHelpers: search.installHelpers });
    router.replace('/setup/finish');
  }

  const footer = (
    <>
      <HelpersOffer search={search} />
      <View style={styles.bar}>
        {plain.length > 1 && (
          <Button
            kind="secondary"
            label={allPicked ? 'Clear' : 'Select all'}
            onPress={() => search.pick(allPicked ? picked : plain, !allPicked)}
          />
        )}
        <Button
          large
          label={picked.length > 0 ? `Adopt ${countOf(picked.length, 'device')}` : 'Adopt'}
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
      header={<Header title="Discover" />}
      footer={search.devices.length > 0 && !search.obstacle && footer}
    >
      <AdoptableList
        search={search}
        offerStack={api.abilities.stacks}
        emptyHint="Devices already in this site are not listed, and an extender is added by its QR code."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: space.sm }, adopt: { flex: 1 } });
