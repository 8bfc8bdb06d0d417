import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { attachDashboardSites, type DashboardSession } from '@/api/dashboard';
import { ports } from '@/platform/ports';
import { openSite } from '@/store/openSite';
import { listSite, useSiteList } from '@/store/siteList';
import { siteDetailsSchema, type SiteDetails } from '@/types/site';
import { countOf } from '@/utils/text';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { goToSite, goToSiteList } from '@/components/shell/navigation';
import { Notice } from '@/components/states/Notice';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { guessSiteDetails, SiteDetailsFields } from '@/components/fields/SiteDetailsFields';
import { useTask } from '@/components/hooks/useTask';

interface Props {
  session: DashboardSession;
  onBack: () => void;
  /** Runs once the first attached site is open. */
  onAttached?: () => void | Promise<void>;
  /** For a site file that does not say which site it is from. */
  onlyOne?: boolean;
}

export function SitePicker({ session, onBack, onAttached = goToSite, onlyOne }: Props): ReactElement {
  const { organizations, target } = session;
  // As it was on arrival, so that rows do not change under the user while sites are being added.
  const [listedIds] = useState(() =>
    useSiteList
      .getState()
      .entries.flatMap(({ site }) => (site.dashboardUrl === target.url ? [site.dashboardSiteId] : [])),
  );
  const offered = organizations.map(({ id }) => id).filter((id) => !listedIds.includes(id));
  const [chosen, setChosen] = useState(offered.length === 1 ? offered : []);
  // Each site takes its name from the dashboard, so this one only satisfies the shared rules.
  const form = useForm<SiteDetails>({
    resolver: zodResolver(siteDetailsSchema),
    defaultValues: { ...guessSiteDetails(), name: 'Site' },
  });

  const attach = useTask(async (place: SiteDetails) => {
    const sites = await attachDashboardSites(ports, session, chosen, place);
    for (const site of sites) await listSite(site);
    if (sites[0]) await openSite(sites[0]);
    await onAttached();
  });
  const toggle = (id: string): void =>
    setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);

  const guidance = onlyOne
    ? 'The file does not say which site it is from. Choose it here, or if it is on this phone, open it and import with Replace.'
    : 'Choose the sites to manage from this phone. Attaching changes nothing on the dashboard.';
  const footer =
    offered.length === 0 ? (
      <Button large label="Go to my sites" onPress={goToSiteList} />
    ) : (
      <>
        <Notice tone="danger" message={attach.error} />
        <Button
          large
          label={chosen.length > 0 ? `Attach ${countOf(chosen.length, 'site')}` : 'Attach'}
          onPress={() => void form.handleSubmit((place) => attach.run(place))()}
          disabled={chosen.length === 0}
          busy={attach.busy}
        />
      </>
    );
  return (
    <Screen scroll={false} header={<Header title="Choose sites" onBack={onBack} />} footer={footer}>
      <ScreenList
        data={organizations}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <AppText variant="secondary">
            {offered.length > 0 ? guidance : 'Every site that this user manages is already on this phone.'}
          </AppText>
        }
        renderItem={({ item: { id, name } }) => (
          <Card flush>
            {listedIds.includes(id) ? (
              <Row title={name} caption="Already on this phone" />
            ) : (
              <Row
                single={onlyOne}
                title={name}
                checked={chosen.includes(id)}
                onPress={() => (onlyOne ? setChosen([id]) : toggle(id))}
              />
            )}
          </Card>
        )}
        ListFooterComponent={
          offered.length > 0 ? (
            <Card title="Where are they?">
              <AppText variant="secondary">
                The dashboard does not know. You can change this for each site later, in Settings.
              </AppText>
              <SiteDetailsFields form={form} withoutName onDashboard />
            </Card>
          ) : null
        }
      />
    </Screen>
  );
}
