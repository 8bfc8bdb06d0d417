import type { ReactElement } from 'react';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { HELPERS_OFFER } from '@/domain/helperWords';
import { pickedDevices, type DeviceSearchState } from '@/store/deviceSearch';

/** One tick for all the picked devices that lack the helpers. Draws nothing when none does. */
export function HelpersOffer({ search }: { search: DeviceSearchState }): ReactElement | null {
  const { installHelpers, chooseHelpers } = search;
  if (!pickedDevices(search).some((device) => device.lacksHelpers)) return null;
  return (
    <Card flush>
      <Row
        title="Install helpers (recommended)"
        caption={HELPERS_OFFER}
        checked={installHelpers}
        onPress={() => chooseHelpers(!installHelpers)}
      />
    </Card>
  );
}
