// Where every adoption is watched. It draws only what the site remembers, so it also serves after a restart.
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/Button';
import { AdoptionCard, wasReset } from '@/components/devices/AdoptionCard';
import { SettingsButton } from '@/components/devices/SettingsButton';
import { useTask } from '@/components/hooks/useTask';
import { Header } from '@/components/layout/Header';
import { goBack, goToSite } from '@/components/shell/navigation';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { JoinNewNetwork } from '@/components/setup/JoinNewNetwork';
import { OtherPurposes } from '@/components/setup/OtherPurposes';
import { PageIntro } from '@/components/setup/PageIntro';
import { StepHeader } from '@/components/setup/StepHeader';
import { TwinNetwork } from '@/components/setup/TwinNetwork';
import { space } from '@/constants/theme';
import { phoneAwayAdvice } from '@/domain/adoptionWords';
import { beginAdoption, useAdoptionRun } from '@/store/adoptionRun';
import { refreshSite, useOpenSite, useSiteApi } from '@/store/openSite';
import { showToast } from '@/store/toast';

export default function FinishSetup(): ReactElement {
  const { wizard, only } = useLocalSearchParams<{ wizard?: string; only?: string }>();
  const inWizard = wizard !== undefined;
  const api = useSiteApi();
  const run = useAdoptionRun(api);
  const all = useOpenSite((open) => open.adoptions);
  const openSetup = useOpenSite((open) => open.openSetup);
  const [skipFailed, setSkipFailed] = useState(false);
  const [keptTwins, setKeptTwins] = useState<string[]>([]);

  // A device that the owner gave up on earlier does not hold up those that they are adding now.
  const adoptions = only && run ? all.filter(({ foundId = '' }) => run.foundIds.includes(foundId)) : all;
  const twin = useOpenSite(({ otherNetworks, networks }) =>
    otherNetworks.find(
      ({ ssid, enabled, deviceIds }) =>
        enabled &&
        !keptTwins.includes(ssid) &&
        networks.some((ours) => ours.ssid === ssid) &&
        adoptions.some(({ deviceId }) => deviceIds.includes(deviceId)),
    ),
  );
  const failures = adoptions.filter(({ state }) => state === 'failed');
  const retriable = failures.filter((failure) => !wasReset(failure)).map(({ deviceId }) => deviceId);
  const retryAll = useTask(() => api.retryAdoptions(retriable).then(refreshSite));
  const phoneAway = adoptions.find((adoption) => adoption.phoneAway)?.phoneAway;

  const running = run?.running || adoptions.some(({ state }) => state === 'running');
  const failed = failures.length;
  const stuck = !running && !skipFailed && (Boolean(run?.error) || failed > 0);
  const finished = !running && !stuck && !twin && !openSetup;
  const sharesRetry = retriable.length > 1;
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
  if (!running && !stuck && twin)
    return <TwinNetwork header={header} network={twin} onKeep={() => setKeptTwins([...keptTwins, twin.ssid])} />;
  if (!running && !stuck && openSetup) return <JoinNewNetwork header={header} network={openSetup.join} />;

  const intro = stuck ? (
    <PageIntro
      title="Not finished yet"
      message={retriable.length > 0 ? 'Retry carries on from where it stopped.' : undefined}
    />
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
      footer={
        (stuck || sharesRetry) && (
          <>
            <Notice tone="danger" message={retryAll.error} />
            {sharesRetry && <Button large label="Retry" onPress={retryAll.run} busy={retryAll.busy} />}
            {stuck && <Button kind="secondary" label={skipLabel} onPress={() => setSkipFailed(true)} />}
          </>
        )
      }
    >
      <ScreenList
        data={adoptions}
        keyExtractor={(progress) => progress.deviceId}
        renderItem={({ item }) => <AdoptionCard progress={item} sharesRetry={sharesRetry} />}
        ListHeaderComponentStyle={styles.top}
        ListHeaderComponent={
          <>
            {intro}
            {phoneAway && (
              <Notice tone="warning" title="This phone is off Wi-Fi" message={phoneAwayAdvice(phoneAway.carrier)}>
                <SettingsButton page="wifi" kind="secondary" />
              </Notice>
            )}
            {run?.error && (
              <Notice
                tone="danger"
                message={run.error}
                actions={[
                  run.options.replaces
                    ? {
                        label: 'Choose again',
                        onPress: () =>
                          router.replace({ pathname: '/discover', params: { replace: run.options.replaces } }),
                      }
                    : { label: 'Retry', onPress: () => void beginAdoption(api, run.foundIds, run.options) },
                ]}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: space.md } });
