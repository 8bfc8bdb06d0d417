import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { describeOutcome, outcomeOf } from '@/domain/pushOutcome';
import { showReport, undoLastChange } from '@/store/changeFlow';
import { useEditsDisabled, useOpenSite } from '@/store/openSite';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Notice } from '@/components/states/Notice';
import { StatusBadge } from '@/components/display/StatusBadge';
import { ChangeList } from './ChangeList';
import { OUTCOME_TONES } from './reportPanel';

/** The way back to a change that is still running or in doubt. */
export function UnsettledChange(): ReactElement | null {
  const report = useOpenSite((open) => open.push);
  const outcome = report && outcomeOf(report);
  if (!report || (outcome !== 'running' && outcome !== 'unverified' && outcome !== 'pending')) return null;
  const { title, summary } = describeOutcome(report);
  const actions = [{ label: 'Show progress', onPress: showReport }];
  return <Notice tone={OUTCOME_TONES[outcome]} title={title} message={summary} actions={actions} />;
}

export function UndoButton({ label }: { label: string }): ReactElement | null {
  const canUndo = useOpenSite((open) => open.push?.canUndo);
  const editsDisabled = useEditsDisabled();
  if (!canUndo) return null;
  return <Button kind="secondary" icon={Undo2} label={label} disabled={editsDisabled} onPress={undoLastChange} />;
}

export function LastChange(): ReactElement | null {
  const report = useOpenSite((open) => open.push);
  if (!report || report.running) return null;
  return (
    <Card title="Last change" link={{ label: 'Details', onPress: showReport }}>
      <ChangeList changes={report.changes} quiet />
      <StatusBadge label={describeOutcome(report).title} tone={OUTCOME_TONES[outcomeOf(report)]} />
      <UndoButton label="Undo last change" />
    </Card>
  );
}
