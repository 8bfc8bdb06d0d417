import type { ReactElement } from 'react';
import { wasKept } from '@/domain/pushOutcome';
import { useSiteIfOpen } from '@/store/openSite';
import type { PushReport } from '@/types/push';
import { JoinDetails } from '../network/JoinDetails';
import { Notice } from '@/components/states/Notice';

/** How to get back to a site that went silent during a change. */
export function LostContact({ report }: { report: PushReport }): ReactElement | null {
  const offline = useSiteIfOpen((open) => open?.status.offlineSince);
  if (report.mayBeOnAir)
    return (
      <>
        <Notice tone="info" message="If the old name and password no longer work, join with these:" />
        <JoinDetails network={report.mayBeOnAir} />
      </>
    );
  if (!offline || wasKept(report)) return null;
  const message = report.running
    ? 'Nothing is answering. Check that this phone is on the site’s Wi-Fi and that the equipment has power.'
    : 'If this phone is off the Wi-Fi, join it with the old name and password. Share, on the Network tab, shows them.';
  return <Notice tone="info" message={message} />;
}
