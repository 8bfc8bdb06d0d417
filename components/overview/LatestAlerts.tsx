import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useOpenSite } from '@/store/openSite';
import { AlertRow } from '../alerts/AlertRow';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { useNow } from '@/components/hooks/useNow';

const SHOWN = 3;

export function LatestAlerts(): ReactElement {
  const alerts = useOpenSite((open) => open.alerts);
  const inDoubt = useOpenSite(({ status }) => status.alertsInDoubt ?? status.refusal);
  const now = useNow();
  return (
    <Card flush title="Latest alerts" link={{ label: 'See all', onPress: () => router.navigate('/alerts') }}>
      {alerts.slice(0, SHOWN).map((alert, index) => (
        <AlertRow key={alert.id} alert={alert} now={now} divider={index > 0} />
      ))}
      {alerts.length === 0 &&
        (inDoubt ? (
          <Row icon={CircleAlert} title="Alerts may be missing" caption={inDoubt} />
        ) : (
          <Row icon={CircleCheck} title="Nothing to report" />
        ))}
    </Card>
  );
}
