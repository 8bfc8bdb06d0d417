import type { ReactElement } from 'react';
import { DumpChoices } from '@/components/dump/DumpChoices';
import { DumpProgress } from '@/components/dump/DumpProgress';
import { useLastDump } from '@/store/lastDump';
import { useSiteApi } from '@/store/openSite';

export default function TechSupportDump(): ReactElement {
  const dump = useLastDump(useSiteApi());
  return dump ? <DumpProgress key={dump.id} dump={dump} /> : <DumpChoices />;
}
