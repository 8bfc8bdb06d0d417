import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '@/components/display/AppText';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FormField } from '@/components/fields/FormField';
import { Header } from '@/components/layout/Header';
import { goBack } from '@/components/shell/navigation';
import { Notice } from '@/components/states/Notice';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useTask } from '@/components/hooks/useTask';
import { ADMIN_PASSWORD_MIN } from '@/constants/limits';
import { useEditsDisabled, useSiteApi } from '@/store/openSite';
import { showToast } from '@/store/toast';
import { adminSchema } from '@/types/site';
import { listInWords } from '@/utils/text';

const formSchema = adminSchema
  .pick({ password: true })
  .extend({ repeat: z.string() })
  .refine(({ password, repeat }) => password === repeat, {
    path: ['repeat'],
    message: 'Type the same password in both fields.',
  });

export default function AdminPasswordPage(): ReactElement {
  const api = useSiteApi();
  const offline = useEditsDisabled();
  const [unreached, setUnreached] = useState<string[] | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '', repeat: '' },
    mode: 'onTouched',
  });
  const guard = useDiscardGuard(formState.isDirty && !unreached);

  const save = useTask(
    handleSubmit(async ({ password }) => {
      const names = await api.changeAdminPassword(password);
      if (names.length > 0) return setUnreached(names);
      showToast('The admin password is changed.');
      guard.leave();
    }),
  );

  if (unreached)
    return (
      <Screen header={<Header title="Admin password" />}>
        <BlankState
          icon={KeyRound}
          tone="warning"
          title="Not changed everywhere yet"
          message={`${listInWords(unreached)} did not answer. Lanward sets the new password there as soon as it can, so open this site on this phone again later.`}
        >
          <Button label="Done" onPress={goBack} />
        </BlankState>
      </Screen>
    );

  return (
    <Screen
      header={
        <>
          <Header title="Admin password" save={{ onPress: save.run, busy: save.busy, disabled: offline }} />
          <OfflineBanner />
        </>
      }
    >
      <Notice tone="danger" message={save.error} />
      <Card>
        <AppText variant="secondary">
          This password lets a phone manage your devices. The Wi-Fi password stays as it is, and nobody is disconnected.
        </AppText>
        <FormField
          secret
          control={control}
          name="password"
          label="New admin password"
          hint={`At least ${ADMIN_PASSWORD_MIN} characters.`}
          autoComplete="new-password"
        />
        <FormField secret control={control} name="repeat" label="Type it again" autoComplete="new-password" />
      </Card>
      <Notice
        tone="info"
        message="Keep it somewhere safe. Other phones will ask for it, and it is the only way back in if you lose this one."
      />
      {guard.dialog}
    </Screen>
  );
}
