// Where every adoption is watched. It draws only what the site remembers, so it also serves after a restart.
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { AdoptionCard } from '@/components/devices/AdoptionCard';
import { Header } from '@/components/layout/Header';
import { goBack, goToSite } from '@/components/shell/navigation';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { JoinNewNetwork } from '@/components/setup/JoinNewNetwork';
import { OtherPurposes } from '@/components/setup/OtherPurposes';
import { PageIntro } from '@/components/setup/PageIntro';
import { StepHeader } from '@/components/setup/StepHeader';
import { beginAdoption, useAdoptionRun } from '@/store/adoptionRun';
import { useOpenSite, useSiteApi } from '@/store/openSite';
import { showToast } from '@/store/toast';

export default function FinishSetup(): ReactElement {
  const inWizard = useLocalSearchParams<{ wizard?: string }>().wizard !== undefined;
  const api = useSiteApi();
  const run = useAdoptionRun(api);
  const adoptions = useOpenSite((open) => open.adoptions);
  const openSetup = useOpenSite((open) => open.openSetup);
  const [skipFailed, setSkipFailed] = useState(false);

  const running = run?.running || adoptions.some(({ state }) => state === 'running');
  const failed = adoptions.filter(({ state }) => state === 'failed').length;
  const stuck = !running && !skipFailed && (Boolean(run?.error) || failed > 0);
  const finished = !running && !stuck && !openSetup;
  const leave = inWizard ? goToSite : goBack;
  const focused = useIsFocused();

  const offersMore = inWizard && !skipFailed;

  useEffect(() => {
    if (!finished || !focused || offersMore) return;
    if (!skipFailed) showToast('Setup is finished.');
    leave();
  }, [finished, focused, offersMore, leave, skipFailed]);

  const header = inWizard ? <StepHeader step="review" onBack={leave} /> : <Header title="Device setup" />;
  if (finished && offersMore) return <OtherPurposes header={header} />;
  if (!running && !stuck && openSetup) return <JoinNewNetwork header={header} network={openSetup.join} />;

  const intro = stuck ? (
    <PageIntro title="Not finished yet" message="Retry carries on from where it stopped. Nothing needs a reset." />
  ) : (
    <PageIntro title="Setting up" message="Keep Lanward open and stay close by. This can take two minutes." />
  );
  const someWork = openSetup !== null || failed < adoptions.length;
  const skipLabel = someWork ? `Continue without ${failed === 1 ? 'it' : 'them'}` : 'Finish later';

  return (
    <Screen
      white
      scroll={false}
      header={header}
      footer={stuck && <Button kind="secondary" label={skipLabel} onPress={() => setSkipFailed(true)} />}
    >
      <ScreenList
        data={adoptions}
        keyExtractor={(progress) => progress.deviceId}
        renderItem={({ item }) => <AdoptionCard progress={item} />}
        ListHeaderComponent={
          <>
            {intro}
            {run?.error && (
              <Notice
                tone="danger"
                message={run.error}
                actions={[{ label: 'Retry', onPress: () => void beginAdoption(api, run.foundIds, run.options) }]}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
