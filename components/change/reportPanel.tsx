import type { ReactElement } from 'react';
import type { Tone } from '@/constants/theme';
import { describeOutcome, devicesIn, outcomeOf, type PushOutcome } from '@/domain/pushOutcome';
import { closeReport, reviewChange, undoLastChange } from '@/store/changeFlow';
import type { PushReport } from '@/types/push';
import { countOf, listInWords } from '@/utils/text';
import { Button } from '@/components/controls/Button';
import { SettingsButton } from '../devices/SettingsButton';
import { Notice } from '@/components/states/Notice';
import { ProgressBar } from '@/components/display/ProgressBar';
import { ChangeList } from './ChangeList';
import { DeviceResults } from './DeviceResults';
import { LostContact } from './LostContact';
import type { Panel } from './panel';
import { RejoinGuide } from './RejoinGuide';

const MISSING_NAMED_MAX = 10;

export const OUTCOME_TONES: Record<PushOutcome, Tone> = {
  running: 'info',
  done: 'accent',
  limited: 'warning',
  clientsMissing: 'accent',
  pending: 'info',
  unverified: 'warning',
  partial: 'warning',
  failed: 'danger',
};

const retry = (deviceIds: string[]): void => void reviewChange({ kind: 'retry', deviceIds });

export function reportPanel(report: PushReport): Panel {
  if (report.rejoin)
    return {
      title: 'Rejoin the Wi-Fi',
      children: (
        <>
          <RejoinGuide {...report.rejoin} />
          <DeviceResults devices={report.devices} />
        </>
      ),
      footer: <SettingsButton large page="wifi" />,
    };
  const { title } = describeOutcome(report);
  return report.running
    ? { title, children: <Progress report={report} /> }
    : { title, children: <Result report={report} />, footer: <ResultActions report={report} /> };
}

function Progress({ report }: { report: PushReport }): ReactElement {
  const ended = devicesIn(report, 'ok', 'failed', 'pending', 'unverified').length;
  return (
    <>
      <ChangeList changes={report.changes} quiet />
      <ProgressBar label="Devices finished" fraction={ended / Math.max(1, report.devices.length)} />
      <LostContact report={report} />
      <DeviceResults devices={report.devices} />
    </>
  );
}

function Result({ report }: { report: PushReport }): ReactElement {
  const missing = report.missingClients;
  return (
    <>
      <ChangeList changes={report.changes} quiet />
      <Notice tone={OUTCOME_TONES[outcomeOf(report)]} message={describeOutcome(report).summary} />
      <LostContact report={report} />
      {missing.length > 0 && (
        <Notice
          tone="warning"
          title={`Not back on the Wi-Fi yet: ${countOf(missing.length, 'client')}`}
          message={`${listInWords(missing, MISSING_NAMED_MAX)}. Join the network again on each one. If one cannot, undo the change.`}
        />
      )}
      <DeviceResults devices={report.devices} onRetry={(deviceId) => retry([deviceId])} />
    </>
  );
}

function ResultActions({ report }: { report: PushReport }): ReactElement {
  const failed = devicesIn(report, 'failed').map(({ deviceId }) => deviceId);
  return (
    <>
      {failed.length > 1 && <Button label={`Retry all ${failed.length}`} onPress={() => retry(failed)} />}
      {report.canUndo && <Button kind="secondary" label="Undo the change" onPress={undoLastChange} />}
      <Button kind={failed.length > 0 ? 'plain' : 'primary'} label="Done" onPress={() => closeReport(report)} />
    </>
  );
}
