import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { SiteDetailsFields } from '@/components/SiteDetailsFields';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useTask } from '@/components/useTask';
import { reviewChange } from '@/store/changeFlow';
import { useEditsDisabled, useOpenSite } from '@/store/openSite';
import { siteDetailsSchema, type SiteDetails } from '@/types/site';

export default function SiteDetailsPage(): ReactElement {
  const saved = useOpenSite((open) => open.config.details);
  const offline = useEditsDisabled();
  const form = useForm<SiteDetails>({
    resolver: zodResolver(siteDetailsSchema),
    defaultValues: saved,
    mode: 'onChange',
  });
  const { isDirty, isValid } = form.formState;
  const guard = useDiscardGuard(isDirty);

  const save = useTask(
    form.handleSubmit(async (details) => {
      const onFieldError = (field: string, message: string): void =>
        form.setError(field === 'country' || field === 'timeZone' ? field : 'name', { message });
      if (await reviewChange({ kind: 'setDetails', details }, { onFieldError })) guard.leave();
    }),
  );

  return (
    <Screen
      header={
        <>
          <Header
            title="Site details"
            save={{ onPress: save.run, busy: save.busy, disabled: offline || !isDirty || !isValid }}
          />
          <OfflineBanner />
        </>
      }
    >
      <Card>
        <SiteDetailsFields form={form} />
      </Card>
      {guard.dialog}
    </Screen>
  );
}
