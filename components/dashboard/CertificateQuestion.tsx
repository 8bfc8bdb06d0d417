import type { ReactElement } from 'react';
import type { FoundDashboard } from '@/api/dashboard';
import { AppText } from '@/components/display/AppText';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';

interface Props {
  dashboard: FoundDashboard;
  onTrust: () => void;
  onCancel: () => void;
}

/** As `openssl x509 -fingerprint -sha256` prints it, eight bytes to a line. */
const fingerprint = (pin: string): string =>
  (pin.toUpperCase().match(/.{16}/g) ?? []).map((line) => line.replace(/..(?!$)/g, '$&:')).join('\n');

export function CertificateQuestion({ dashboard, onTrust, onCancel }: Props): ReactElement {
  return (
    <ConfirmDialog
      visible
      title="Trust this certificate?"
      message={`No public authority vouches for ${dashboard.url}. Your password has not been sent. Go on only if the dashboard’s administrator confirms this SHA-256 fingerprint:`}
      confirmLabel="Trust"
      onConfirm={onTrust}
      onCancel={onCancel}
    >
      <AppText variant="label" center selectable>
        {fingerprint(dashboard.pin ?? '')}
      </AppText>
    </ConfirmDialog>
  );
}
