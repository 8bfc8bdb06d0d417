import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { ScreenList } from '@/components/layout/ScreenList';
import { colors, space } from '@/constants/theme';
import type { DeviceSearchState } from '@/store/deviceSearch';
import type { FoundDevice } from '@/types/discovery';
import { countOf } from '@/utils/text';
import { AddressSheet } from './AddressSheet';
import { SearchTrouble } from './SearchTrouble';

interface Props {
  search: DeviceSearchState;
  /** Those of the found devices that this screen has a use for. */
  devices: FoundDevice[];
  renderDevice: (device: FoundDevice) => ReactElement;
  onTyped: (device: FoundDevice) => void;
  intro?: ReactNode;
  /** Added to the advice when nothing is found. */
  emptyHint?: string;
  /** "Add by address" also leads to adding a switch stack. */
  offerStack?: boolean;
  /** Under the list. */
  notes?: ReactNode;
}

/** The live list of a search, with its progress, its obstacles and "Add by address". It fills a Screen. */
export function SearchResults(props: Props): ReactElement {
  const { search, devices, renderDevice, onTyped, intro, emptyHint, offerStack, notes } = props;
  const { phase, obstacle, link, start } = search;
  const [typing, setTyping] = useState(false);
  const troubled = obstacle !== null || (phase === 'finished' && devices.length === 0);
  const cutOff = obstacle !== null && obstacle.kind !== 'failed';
  return (
    <>
      <ScreenList
        data={cutOff ? [] : devices}
        keyExtractor={(device) => device.id}
        renderItem={({ item }) => renderDevice(item)}
        ListHeaderComponent={
          troubled ? (
            <SearchTrouble obstacle={obstacle} link={link} hint={emptyHint} onRetry={start} />
          ) : (
            <View style={styles.top}>
              {intro}
              <SearchProgress search={search} count={devices.length} />
            </View>
          )
        }
        ListFooterComponent={
          cutOff ? null : (
            <View style={styles.top}>
              {notes}
              <Button kind="plain" icon={Keyboard} label="Add by address" onPress={() => setTyping(true)} />
            </View>
          )
        }
      />
      {typing && (
        <AddressSheet
          offerStack={offerStack}
          onClose={() => setTyping(false)}
          onSubmit={async (address) => {
            const device = await search.addByAddress(address);
            setTyping(false);
            onTyped(device);
          }}
        />
      )}
    </>
  );
}

function SearchProgress({ search, count }: { search: DeviceSearchState; count: number }): ReactElement {
  const searching = search.phase === 'searching' || search.isLookingOn;
  const found = `${countOf(count, 'device')} found`;
  return (
    <View style={styles.progress}>
      {searching && <ActivityIndicator aria-hidden color={colors.accent} />}
      <AppText role="status" variant="label" style={styles.fill}>
        {!searching ? found : count > 0 ? `${found}, still looking…` : 'Looking for devices, for up to 30 seconds…'}
      </AppText>
      <Button
        kind="plain"
        label={searching ? 'Stop' : 'Search again'}
        onPress={searching ? search.stop : search.start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md },
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginRight: -space.lg },
  fill: { flex: 1 },
});
