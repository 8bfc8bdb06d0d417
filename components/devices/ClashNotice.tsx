import type { ReactElement } from 'react';
import { Notice } from '@/components/states/Notice';
import { reviewChange } from '@/store/changeFlow';
import { useEditsDisabled, useOpenSite, useSiteApi } from '@/store/openSite';
import { countOf, listInWords } from '@/utils/text';

const NAMED_MAX = 4;

/** Shown until the owner mends the overlap or chooses to leave it. */
export function ClashNotice(): ReactElement | null {
  const api = useSiteApi();
  const disabled = useEditsDisabled();
  const clash = useOpenSite((open) => open.channelClash);
  const who = useOpenSite(({ devices }) => {
    const names = devices.filter(({ id }) => clash?.deviceIds.includes(id)).map(({ name }) => name);
    return names.length > NAMED_MAX ? countOf(names.length, 'device') : listInWords(names);
  });
  if (!clash) return null;
  return (
    <Notice
      tone="info"
      title="Your Wi-Fi could be faster"
      message={`${who} share channels, so they take turns to talk.`}
      actions={[
        { label: 'Fix channels', disabled, onPress: () => reviewChange({ kind: 'setChannels', moves: clash.fix }) },
        { label: 'Leave as is', onPress: api.dismissClash },
      ]}
    />
  );
}
