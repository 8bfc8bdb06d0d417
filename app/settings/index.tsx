import Constants from 'expo-constants';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { IconSquare } from '@/components/display/IconSquare';
import { IdentityCard } from '@/components/display/IdentityCard';
import { goToSiteList } from '@/components/shell/navigation';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { MODE_LOOKS } from '@/components/sites/modeLooks';
import { RemoveSiteDialog } from '@/components/sites/RemoveSiteDialog';
import { countryName, zoneName } from '@/domain/places';
import { useEditsDisabled, useOpenSite, useSiteApi } from '@/store/openSite';

export default function SiteSettingsPage(): ReactElement {
  const api = useSiteApi();
  const site = useOpenSite((open) => open.site);
  const disabled = useEditsDisabled();
  const [removing, setRemoving] = useState(false);
  const edit = { disabled, onPress: () => router.push('/settings/details') };
  return (
    <Screen
      header={
        <>
          <Header title="Settings" />
          <OfflineBanner />
        </>
      }
    >
      <IdentityCard
        mark={<IconSquare large icon={MODE_LOOKS[site.mode].icon} />}
        name={site.name}
        caption={site.dashboardUrl?.replace('https://', '') ?? 'Managed directly from this phone'}
      />
      <Section title="Site">
        <Card flush>
          <Row icon={Pencil} title="Site name" caption={site.name} {...edit} />
          <Row divider icon={Globe} title="Country" caption={countryName(site.country)} {...edit} />
          <Row divider icon={Clock} title="Time zone" caption={zoneName(site.timeZone)} {...edit} />
        </Card>
      </Section>
      {api.abilities.adminPassword && (
        <Section title="Security">
          <Card flush>
            <Row
              icon={KeyRound}
              title="Admin password"
              caption="Change it on every device"
              disabled={disabled}
              onPress={() => router.push('/settings/password')}
            />
          </Card>
        </Section>
      )}
      <Button kind="danger" label="Remove site from this phone" icon={Trash} onPress={() => setRemoving(true)} />
      <AppText variant="secondary" center>
        Lanward {Constants.expoConfig?.version}
      </AppText>
      {removing && <RemoveSiteDialog site={site} onClose={() => setRemoving(false)} onRemoved={goToSiteList} />}
    </Screen>
  );
}
