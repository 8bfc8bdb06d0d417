import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { MemberSheet } from '@/components/stack/MemberSheet';
import { cablesInWords, lookOf, type DrawnMember } from '@/components/stack/memberWords';
import { StackDrawing } from '@/components/stack/StackDrawing';
import { StatusBadge } from '@/components/display/StatusBadge';
import { useLoad } from '@/components/hooks/useLoad';
import { useOpenSite, useSiteApi } from '@/store/openSite';

export default function StackMembers(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const api = useSiteApi();
  const device = useOpenSite((open) => open.devices.find((candidate) => candidate.id === id));
  const { data: stack, error, loading, reload } = useLoad(useCallback(() => api.getStack(id), [api, id]));
  const [editing, setEditing] = useState<DrawnMember | null>(null);
  const [outcome, setOutcome] = useState<string>();

  // Each poll sees the members, but only a whole reading has their cables and models.
  const polled = useOpenSite((open) => JSON.stringify([device?.status, open.stackMembers]));
  const drawn = useRef(polled);
  useEffect(() => {
    if (polled !== drawn.current && device?.status === 'online') void reload();
    drawn.current = polled;
  }, [polled, device?.status, reload]);

  function closeSheet(saved?: string): void {
    setEditing(null);
    setOutcome(saved);
    void reload();
  }

  const nextStep = device?.problem
    ? {
        label: 'Add it again',
        onPress: () => router.replace({ pathname: '/stacks/new', params: { address: device.ip } }),
      }
    : { label: 'Retry', onPress: reload, busy: loading };

  return (
    <Screen header={<Header title={device?.name ?? 'Switch stack'} />} onRefresh={reload}>
      <Notice tone="danger" message={error ?? device?.problem?.message} actions={[nextStep]} />
      {device?.status === 'offline' && !error && (
        <Notice tone="warning" message="The stack is offline, so it cannot be changed. Check its power and cables." />
      )}
      <Notice tone="accent" message={outcome} />
      {!stack && !error && <Loading label="Reading the stack" />}
      {stack && (
        <>
          <Card>
            <StackDrawing stack={stack} />
            <AppText variant="secondary">{cablesInWords(stack)}</AppText>
          </Card>
          <Card flush title="Members">
            {stack.members.map((member, index) => (
              <Row
                key={member.serial}
                divider={index > 0}
                title={`Unit ${member.unit} · priority ${member.priority}`}
                caption={[member.model, member.serial].filter(Boolean).join(' · ')}
                trailing={<StatusBadge {...lookOf(member)} />}
                disabled={device?.status !== 'online'}
                onPress={() => setEditing(member)}
              >
                {member.pendingUnit !== null && (
                  <AppText variant="label" tone="warning">
                    Becomes unit {member.pendingUnit} after a restart
                  </AppText>
                )}
              </Row>
            ))}
          </Card>
        </>
      )}
      {editing && <MemberSheet member={editing} onClose={closeSheet} />}
    </Screen>
  );
}
