import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { SEVERITY_NAMES } from '@/domain/alertGroups';
import type { Severity } from '@/types/alert';
import { StatusBadge } from '@/components/display/StatusBadge';

export const SEVERITY_LOOKS = {
  critical: { tone: 'danger', icon: CircleAlert },
  warning: { tone: 'warning', icon: TriangleAlert },
  info: { tone: 'info', icon: Info },
} as const;

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  return <StatusBadge label={SEVERITY_NAMES[severity]} tone={SEVERITY_LOOKS[severity].tone} />;
}
