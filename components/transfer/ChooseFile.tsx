import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { checkSiteFileSize, readSiteFile } from '@/domain/siteFile';
import { log } from '@/platform/log';
import { pickTextFile } from '@/platform/pickTextFile';
import { SiteError } from '@/types/errors';
import type { SiteFile } from '@/types/siteFile';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { useTask } from '@/components/hooks/useTask';

export function ChooseFile({ onRead }: { onRead: (file: SiteFile) => void }): ReactElement {
  const choosing = useTask(async () => {
    const picked = await pickTextFile();
    if (!picked) return;
    checkSiteFileSize(picked.sizeBytes);
    const text = await picked.readText().catch((error: unknown) => {
      log.note('reading a site file', error);
      throw new SiteError('refused', 'That file could not be read as text. Choose one made by Export site.');
    });
    onRead(readSiteFile(text));
  });
  return (
    <Screen header={<Header title="Import site" />}>
      <Notice tone="danger" title={choosing.error ? 'Nothing was imported' : undefined} message={choosing.error} />
      <BlankState
        icon={FileDown}
        title="Choose a site file"
        message="One made by Export site, on this phone or another. You see what it holds before anything changes."
      >
        <Button label="Choose file" onPress={choosing.run} busy={choosing.busy} />
      </BlankState>
    </Screen>
  );
}
