import { zodResolver } from '@hookform/resolvers/zod';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { lacksPassphrase } from '@/domain/networks';
import { withKnownPassphrases } from '@/domain/siteFile';
import { useSiteIfOpen } from '@/store/openSite';
import { applyImport, type SiteImport } from '@/store/siteImport';
import { showToast } from '@/store/toast';
import { networkDraftSchema, type NetworkDraft } from '@/types/network';
import { quoted } from '@/utils/text';
import { AppText } from '@/components/display/AppText';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { goBack, goToSite } from '@/components/shell/navigation';
import { WifiPasswordField } from '../network/WifiPasswordField';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useTask } from '@/components/hooks/useTask';

const formSchema = z.object({ networks: z.array(networkDraftSchema) });

/** Asks for the Wi-Fi passwords that the site does not have, then hands the change to the review. */
export function FinishImport({ job }: { job: SiteImport }): ReactElement {
  const { file, newAdmin } = job;
  // A new site takes no password from the one that happens to be open.
  const target = useSiteIfOpen((open) => (newAdmin ? null : open));
  const siteName = target?.site.name ?? file.site.name;
  const [networks] = useState(() => withKnownPassphrases(file.networks, target?.networks ?? []));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { networks },
  });
  const guard = useDiscardGuard(formState.isDirty || newAdmin !== undefined);

  const applying = useTask(async (drafts: NetworkDraft[]) => {
    if (!(await applyImport(job, drafts))) return;
    if (newAdmin) showToast('Imported. Add its equipment from the Devices tab.');
    guard.leave(goToSite);
  });

  return (
    <Screen
      header={<Header title="Import site" onBack={newAdmin ? goBack : goToSite} />}
      footer={
        <Button
          large
          label={newAdmin ? 'Finish import' : 'Review changes'}
          onPress={handleSubmit((values) => applying.run(values.networks))}
          busy={applying.busy}
        />
      }
    >
      {siteName !== file.site.name && (
        <Notice
          tone="warning"
          message={`This file is from ${quoted(file.site.name)}, and goes into ${quoted(siteName)}.`}
        />
      )}
      {networks.some(lacksPassphrase) ? (
        <AppText tone="neutral">
          Enter a Wi-Fi password for each network below. With the one that it had before, phones and tills rejoin by
          themselves.
        </AppText>
      ) : (
        <BlankState
          icon={CircleCheck}
          title="Ready to import"
          message={`${quoted(siteName)} has every Wi-Fi password that the file needs.`}
        />
      )}
      <Notice tone="danger" message={applying.error} />
      {networks.map(
        (network, index) =>
          lacksPassphrase(network) && (
            <Card key={network.ssid} title={network.ssid}>
              <WifiPasswordField
                control={control}
                name={`networks.${index}.passphrase`}
                aria-label={`Wi-Fi password for ${network.ssid}`}
              />
            </Card>
          ),
      )}
      {guard.dialog}
    </Screen>
  );
}
