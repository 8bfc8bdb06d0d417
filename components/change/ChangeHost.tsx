import { useEffect, type ReactElement } from 'react';
import { outcomeOf } from '@/domain/pushOutcome';
import { closeReport, followReport, useChangeFlow, type ChangeStep } from '@/store/changeFlow';
import { useSiteIfOpen } from '@/store/openSite';
import type { PushReport } from '@/types/push';
import { Button } from '@/components/controls/Button';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { phoneCutPanel } from './phoneCutPanel';
import { reportPanel } from './reportPanel';
import { reviewPanel } from './reviewPanel';
import type { Panel } from './panel';

function stepPanel(step: ChangeStep): Panel {
  const cancel = (): void => step.answer(false);
  const goAhead = (): void => step.answer(true);
  switch (step.name) {
    case 'checking':
      return {
        title: 'Checking your devices',
        children: <Loading label="Nothing changes until you have reviewed it." />,
        footer: <Button kind="plain" label="Cancel" onPress={cancel} />,
      };
    case 'review':
      return reviewPanel(step, goAhead, cancel);
    case 'phoneCut':
      return phoneCutPanel(step.cut, goAhead, cancel);
    case 'starting':
      return { title: 'Applying the change', children: <Loading label="Starting…" /> };
    case 'problem':
      return {
        title: 'The change was not made',
        onClose: cancel,
        children: <Notice tone="danger" message={step.message} />,
        footer: step.canRetry && <Button label="Try again" onPress={goAhead} />,
      };
  }
}

const needsAttention = (report: PushReport): boolean => !report.dismissed && outcomeOf(report) !== 'done';

/** One sheet for every stage of a change, so that it stays in place as the stages pass. Mount it once, over all screens. */
export function ChangeHost(): ReactElement | null {
  const { step, reportView } = useChangeFlow();
  const report = useSiteIfOpen((open) => open?.push);
  const blocked = useSiteIfOpen((open) => open?.status.blocked);

  useEffect(() => {
    if (report) followReport(report);
  }, [report]);

  if (step) return <Sheet visible {...stepPanel(step)} />;
  if (!report || blocked || (report.running && reportView === 'hidden')) return null;
  if (reportView !== 'reopened' && !needsAttention(report)) return null;
  return <Sheet visible {...reportPanel(report)} onClose={() => closeReport(report)} />;
}
