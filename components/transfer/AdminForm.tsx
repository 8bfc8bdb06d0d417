import { zodResolver } from '@hookform/resolvers/zod';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { SiteApi } from '@/api/SiteApi';
import { ADMIN_PASSWORD_MIN } from '@/constants/limits';
import { adminSchema, type SignIn } from '@/types/site';
import { quoted } from '@/utils/text';
import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/fields/FormField';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { PageIntro } from '../setup/PageIntro';
import { useTask } from '@/components/hooks/useTask';

const existingSchema = z.object({
  username: z.string().trim(),
  password: z.string().min(1, 'Enter the admin password.'),
});

interface Props {
  siteName: string;
  /** Absent for a site that has no admin yet, for which this chooses one. */
  login?: ReturnType<SiteApi['getLogin']>;
  onBack: () => void;
  /** If it rejects, the reason shows above the fields. */
  onSubmit: (signIn: SignIn) => void | Promise<void>;
}

export function AdminForm({ siteName, login, onBack, onSubmit }: Props): ReactElement {
  const isNew = !login;
  const name = quoted(siteName);
  const { control, handleSubmit } = useForm<SignIn>({
    resolver: zodResolver(isNew ? adminSchema : existingSchema),
    defaultValues: { username: login?.username ?? 'admin', password: '' },
  });
  const signingIn = useTask(async (signIn: SignIn) => onSubmit(signIn));
  const submit = (): void => void handleSubmit((signIn) => signingIn.run(signIn))();
  return (
    <Screen
      white
      header={<Header title="Import site" onBack={onBack} />}
      footer={<Button large label="Continue" onPress={submit} busy={signingIn.busy} />}
    >
      <PageIntro
        title="Admin sign-in"
        message={
          isNew
            ? `A site file holds no passwords, so choose one for the new equipment of ${name}.`
            : `Enter the admin password that ${name} has now.`
        }
      />
      <Notice tone="danger" message={signingIn.error} />
      {(isNew || login.editable) && (
        <FormField tall control={control} name="username" label="Admin username" icon={User} />
      )}
      <FormField
        tall
        secret
        control={control}
        name="password"
        label="Admin password"
        hint={isNew ? `At least ${ADMIN_PASSWORD_MIN} characters. Note it somewhere safe.` : undefined}
        icon={LockKeyhole}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
