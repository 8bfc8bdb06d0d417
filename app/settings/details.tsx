import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '@/components/layout/Card';
import { useFormChange } from '@/components/change/useFormChange';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { SiteDetailsFields } from '@/components/fields/SiteDetailsFields';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useEditsDisabled, useOpenSite } from '@/store/openSite';
import { siteDetailsSchema, type SiteDetails } from '@/types/site';

export default function SiteDetailsPage(): ReactElement {
  const saved = useOpenSite((open) => open.config.details);
  const onDashboard = useOpenSite((open) => open.site.mode === 'dashboard');
  const offline = useEditsDisabled();
  const form = useForm<SiteDetails>({
    resolver: zodResolver(siteDetailsSchema),
    defaultValues: saved,
    mode: 'onChange',
  });
  const { isDirty, isValid } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const { propose, busy, refusal } = useFormChange(form, guard.leave);
  const save = form.handleSubmit((details) => propose({ kind: 'setDetails', details }));

  return (
    <Screen
      header={
        <>
          <Header title="Site details" save={{ onPress: save, busy, disabled: offline || !isDirty || !isValid }} />
          <OfflineBanner />
        </>
      }
    >
      <Notice tone="danger" message={refusal} />
      <Card>
        <SiteDetailsFields form={form} onDashboard={onDashboard} />
      </Card>
      {guard.dialog}
    </Screen>
  );
}
