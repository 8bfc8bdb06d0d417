import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { wasNotSent } from '@/domain/failureWords';
import type { DevicePush } from '@/types/push';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import type { Glyph } from '@/components/display/IconSquare';
import { Row } from '@/components/layout/Row';
import { SilenceNote } from './SilenceNote';

const PAGE = 8;

const Spinner: Glyph = ({ color }) => <ActivityIndicator color={color} />;

type Look = { words: string; tone: Tone; icon: Glyph };

const LOOKS: Record<DevicePush['state'], Look> = {
  waiting: { words: 'Waiting its turn', tone: 'neutral', icon: Clock },
  sending: { words: 'Sending the settings', tone: 'info', icon: Spinner },
  checking: { words: 'Checking that it works', tone: 'info', icon: Spinner },
  radar: { words: 'Checking for radar', tone: 'info', icon: Spinner },
  held: { words: 'Works, and waits for the rest', tone: 'info', icon: Clock },
  silent: { words: 'Not answering', tone: 'warning', icon: Spinner },
  rejoin: { words: 'Waiting for this phone', tone: 'info', icon: Spinner },
  undoing: { words: 'Restoring its old settings', tone: 'warning', icon: Spinner },
  pending: { words: 'Not picked up yet', tone: 'info', icon: Clock },
  unverified: { words: 'Not confirmed', tone: 'warning', icon: CircleQuestionMark },
  ok: { words: 'Has the new settings', tone: 'accent', icon: Check },
  failed: { words: 'Failed: has its old settings', tone: 'danger', icon: X },
};

const NOT_SENT: Look = { words: 'Not sent: has its old settings', tone: 'warning', icon: X };
const UNDONE: Look = { words: 'Undone: has its old settings', tone: 'warning', icon: X };

function lookOf({ state, failure }: DevicePush): Look {
  if (wasNotSent(failure)) return NOT_SENT;
  return failure?.code === 'undoneWithSite' && state === 'failed' ? UNDONE : LOOKS[state];
}

/** Busy or at fault, then held back by another's fault, then the rest. */
function urgency(device: DevicePush): number {
  const { state, reason } = device;
  if ((state === 'ok' && !reason) || state === 'waiting') return 2;
  return lookOf(device) === LOOKS[state] ? 0 : 1;
}

interface Props {
  devices: DevicePush[];
  onRetry?: (deviceId: string) => void;
}

/** In the order of the push. A result, or a long list, starts with the devices that need a look. */
export function DeviceResults({ devices, onRetry }: Props): ReactElement | null {
  const [shown, setShown] = useState(PAGE);
  if (devices.length === 0) return null;
  const ordered =
    onRetry || devices.length > PAGE ? [...devices].sort((one, other) => urgency(one) - urgency(other)) : devices;
  return (
    <Card flush>
      {ordered.slice(0, shown).map((device, index) => {
        const { deviceId, name, state, reason, deadline } = device;
        const { words, tone, icon } = lookOf(device);
        return (
          <Row key={deviceId} title={name} icon={icon} tone={tone} divider={index > 0}>
            <AppText variant="label" tone={tone} aria-live="polite">
              {words}
            </AppText>
            {state === 'silent' && <SilenceNote deadline={deadline ?? 0} />}
            {reason ? <AppText variant="secondary">{reason}</AppText> : null}
            {onRetry && (state === 'failed' || state === 'pending') && (
              <View style={styles.retry}>
                <Button
                  kind="secondary"
                  label="Retry"
                  spokenLabel={`Retry ${name}`}
                  onPress={() => onRetry(deviceId)}
                />
              </View>
            )}
          </Row>
        );
      })}
      {devices.length > shown && (
        <Button
          kind="plain"
          label={`Show more (${devices.length - shown} left)`}
          onPress={() => setShown(shown + 2 * PAGE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ retry: { flexDirection: 'row', marginTop: space.xs } });
