import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share-2';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/display/Fact';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { useTask } from '@/components/hooks/useTask';
import { contentsInWords, writeSiteFile } from '@/domain/siteFile';
import { log } from '@/platform/log';
import { shareFile } from '@/platform/files';
import { ports } from '@/platform/ports';
import { useOpenSite } from '@/store/openSite';
import { SiteError } from '@/types/errors';
import { siteFileName } from '@/utils/fileName';
import { countOf } from '@/utils/text';

export default function ExportSite(): ReactElement {
  const { api, site, config, devices, stackMembers } = useOpenSite((open) => open);
  const share = useTask(async () => {
    const now = ports.clock.now();
    const text = writeSiteFile({ site, config, devices: api.getDevices(), stack: stackMembers }, now);
    const path = await ports.files.write(siteFileName(site, 'site', now), text).catch((error: unknown) => {
      log.note('writing a site file', error);
      throw new SiteError('storage', 'This phone could not save the file. Free some space on it and try again.');
    });
    await shareFile(path);
  });
  return (
    <Screen
      header={<Header title="Export site" />}
      footer={<Button large icon={Share} label="Export and share" onPress={share.run} busy={share.busy} />}
    >
      <AppText variant="secondary">
        Keep a backup of this site, move it to other equipment, or send it to your IT helper.
      </AppText>
      <Card title="The file">
        <Fact icon={Store} label="Site" value={site.name} />
        <Fact
          icon={FileText}
          label="Holds"
          value={`${countOf(devices.length, 'device')}, ${contentsInWords(config)}`}
        />
        <Fact icon={KeyRound} label="Never holds" value="Wi-Fi passwords or the admin password" />
      </Card>
      <Notice
        tone="info"
        message="The file lists network names and device addresses, so share it only with people you trust."
      />
      <Notice tone="danger" message={share.error} />
    </Screen>
  );
}
