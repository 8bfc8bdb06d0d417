import type { ReactElement } from 'react';
import { Notice } from '@/components/states/Notice';
import { twinNameWarnings } from '@/domain/deviceNames';
import { twinNetworkWarnings } from '@/domain/setupChoices';
import type { FoundDevice } from '@/types/discovery';

interface Props {
  chosen: FoundDevice[];
  /** The site's Wi-Fi names. */
  ssids: string[];
  /** Of the devices that stay in the site. */
  deviceNames?: string[];
}

/** What would be there twice once the chosen devices are adopted. */
export function ChoiceWarnings({ chosen, ssids, deviceNames = [] }: Props): ReactElement[] {
  const names = [...new Set(deviceNames), ...chosen.map(({ name }) => name)];
  return [...twinNetworkWarnings(chosen, ssids), ...twinNameWarnings(names)].map((message) => (
    <Notice key={message} tone="warning" message={message} />
  ));
}
