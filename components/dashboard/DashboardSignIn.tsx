import { zodResolver } from '@hookform/resolvers/zod';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  dashboardSignInSchema,
  findDashboard,
  signInToDashboard,
  type DashboardSession,
  type FoundDashboard,
} from '@/api/dashboard';
import { reportError } from '@/platform/log';
import { ports } from '@/platform/ports';
import { isSiteError } from '@/types/errors';
import { Button } from '@/components/controls/Button';
import { SettingsButton } from '@/components/devices/SettingsButton';
import { FormField } from '@/components/fields/FormField';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { PageIntro } from '../setup/PageIntro';
import { useTask } from '@/components/hooks/useTask';
import { CertificateQuestion } from './CertificateQuestion';

const formSchema = dashboardSignInSchema.extend({
  address: z.string().trim().min(1, 'Enter the dashboard’s address.'),
});

interface Props {
  /** If it rejects, the reason shows under the form. */
  onSignedIn: (session: DashboardSession) => void | Promise<void>;
  onBack?: () => void;
}

export function DashboardSignIn({ onSignedIn, onBack }: Props): ReactElement {
  const { control, handleSubmit, getValues, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: '', username: '', password: '' },
  });
  const [asking, setAsking] = useState<FoundDashboard | null>(null);
  const [trusted, setTrusted] = useState<FoundDashboard | null>(null);

  const signIn = useTask(async (accepted: FoundDashboard | null) => {
    const values = getValues();
    try {
      const found = await findDashboard(ports, values.address);
      if (found.needsConsent && (found.url !== accepted?.url || found.pin !== accepted.pin)) return setAsking(found);
      await onSignedIn(await signInToDashboard(ports, found, values));
    } catch (error) {
      if (!isSiteError(error, 'field')) throw error;
      setError('address', { message: reportError('finding a dashboard', error) }, { shouldFocus: true });
    }
  });
  const submit = (): void => void handleSubmit(() => signIn.run(trusted))();

  function trust(): void {
    setTrusted(asking);
    setAsking(null);
    void signIn.run(asking);
  }

  return (
    <Screen white header={<Header title="Connect" onBack={onBack} />}>
      <PageIntro
        icon={Server}
        title="Your dashboard"
        message="Sign in to your own OpenWISP server to manage its sites."
      />
      <FormField
        control={control}
        name="address"
        label="Dashboard address"
        placeholder="wifi.example.com"
        icon={Globe}
        inputMode="url"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('username')}
        tall
      />
      <FormField
        control={control}
        name="username"
        label="Username"
        icon={User}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
        tall
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        icon={Lock}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        secret
        tall
      />
      <Notice
        tone="danger"
        title={isSiteError(signIn.cause, 'certificate') ? 'Connection blocked' : undefined}
        message={signIn.error}
      />
      {isSiteError(signIn.cause, 'permission') && <SettingsButton page="app" kind="secondary" />}
      <Button large label="Sign in" onPress={submit} busy={signIn.busy} />
      {asking && <CertificateQuestion dashboard={asking} onTrust={trust} onCancel={() => setAsking(null)} />}
    </Screen>
  );
}
