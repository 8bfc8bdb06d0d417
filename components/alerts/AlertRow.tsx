import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { SEVERITY_NAMES } from '@/domain/alertGroups';
import { useOpenSite } from '@/store/openSite';
import type { SiteAlert } from '@/types/alert';
import { momentInWords } from '@/utils/format';
import { Row } from '@/components/layout/Row';
import { SEVERITY_LOOKS } from './SeverityBadge';

interface Props {
  alert: SiteAlert;
  now: number;
  divider?: boolean;
}

export const AlertRow = memo(function AlertRow({ alert, now, divider }: Props): ReactElement {
  const timeZone = useOpenSite((open) => open.site.timeZone);
  const { icon, tone } = SEVERITY_LOOKS[alert.severity];
  const facts = [SEVERITY_NAMES[alert.severity], momentInWords(alert.time, timeZone, now)];
  return (
    <Row
      icon={icon}
      tone={alert.acknowledged ? 'neutral' : tone}
      title={alert.message}
      titleLines={4}
      caption={(alert.acknowledged ? [...facts, 'Acknowledged'] : facts).join(' · ')}
      divider={divider}
      onPress={() => router.push({ pathname: '/alerts/[id]', params: { id: alert.id } })}
    />
  );
});
