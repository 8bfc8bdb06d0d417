import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { offeredPurposes, purposeOf } from '@/domain/purposes';
import { useEditsDisabled, useOpenSite, useSiteApi } from '@/store/openSite';
import { quoted } from '@/utils/text';
import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { StatusBadge } from '@/components/display/StatusBadge';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { PURPOSE_LOOKS } from '@/components/network/purposeLooks';
import { goToSite } from '@/components/shell/navigation';
import { PageIntro } from './PageIntro';

/** The wizard's last page. It made one network, and offers the others that a shop needs. */
export function OtherPurposes({ header }: { header: ReactElement }): ReactElement {
  const { abilities } = useSiteApi();
  const networks = useOpenSite((open) => open.networks);
  const disabled = useEditsDisabled();
  return (
    <Screen white header={header} footer={<Button large label="Go to Overview" onPress={goToSite} />}>
      <PageIntro
        icon={CircleCheck}
        title="Your network is ready"
        message="Most shops keep their networks separate, so that a new staff password never stops anything else."
      />
      <Card flush>
        {offeredPurposes(abilities).map((purpose, index) => {
          const made = networks.find((network) => purposeOf(network) === purpose);
          const add = (): void => router.push({ pathname: '/networks/new', params: { purpose } });
          const state = made
            ? { caption: quoted(made.ssid), trailing: <StatusBadge label="Added" tone="accent" /> }
            : { title: `Add: ${PURPOSE_LOOKS[purpose].title}`, onPress: add, disabled };
          return <Row key={purpose} {...PURPOSE_LOOKS[purpose]} {...state} divider={index > 0} />;
        })}
      </Card>
      <AppText variant="secondary" center>
        You can also add them later, on the Network tab.
      </AppText>
    </Screen>
  );
}
