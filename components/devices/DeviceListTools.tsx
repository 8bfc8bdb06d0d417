import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Funnel from 'lucide-react-native/icons/funnel';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DropMenu } from '@/components/controls/DropMenu';
import type { Option } from '@/components/controls/option';
import { SearchBox } from '@/components/controls/SearchBox';
import { space } from '@/constants/theme';
import type { DeviceView } from '@/domain/deviceList';

const FILTER_CHOICES: Option<DeviceView['filter']>[] = [
  { value: 'all', label: 'All devices' },
  { value: 'attention', label: 'Need attention' },
  { value: 'online', label: 'Online' },
  { value: 'ap', label: 'Access points' },
  { value: 'extender', label: 'Extenders' },
  { value: 'switch', label: 'Switches' },
];

const ORDER_CHOICES: Option<DeviceView['order']>[] = [
  { value: 'status', label: 'By status' },
  { value: 'name', label: 'By name' },
  { value: 'type', label: 'By type' },
  { value: 'address', label: 'By IP address' },
];

interface Props {
  view: DeviceView;
  onChange: (view: DeviceView) => void;
}

export function DeviceListTools({ view, onChange }: Props): ReactElement {
  return (
    <View style={styles.tools}>
      <SearchBox label="Search devices" value={view.query} onChangeText={(query) => onChange({ ...view, query })} />
      <View style={styles.menus}>
        <DropMenu
          label="Filter"
          icon={Funnel}
          options={FILTER_CHOICES}
          value={view.filter}
          onChange={(filter) => onChange({ ...view, filter })}
        />
        <DropMenu
          label="Sort"
          icon={ArrowDownWideNarrow}
          options={ORDER_CHOICES}
          value={view.order}
          onChange={(order) => onChange({ ...view, order })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ tools: { gap: space.sm }, menus: { flexDirection: 'row', gap: space.sm } });
