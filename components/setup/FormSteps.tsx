// The three steps in which the owner types.
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import User from 'lucide-react-native/icons/user';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/fields/FormField';
import { WifiPasswordField } from '@/components/network/WifiPasswordField';
import { Screen } from '@/components/layout/Screen';
import { SiteDetailsFields } from '@/components/fields/SiteDetailsFields';
import { ADMIN_PASSWORD_MIN } from '@/constants/limits';
import { PageIntro } from './PageIntro';
import { StepHeader } from './StepHeader';
import type { Wizard, WizardStep } from './useWizard';

interface PageProps {
  step: WizardStep;
  title: string;
  message: string;
  onSubmit: () => void;
  children: ReactNode;
}

function FormPage({ step, title, message, onSubmit, children }: PageProps): ReactElement {
  return (
    <Screen white header={<StepHeader step={step} />} footer={<Button large label="Continue" onPress={onSubmit} />}>
      <PageIntro title={title} message={message} />
      {children}
    </Screen>
  );
}

export function AdminStep({ wizard: { step, admin, next } }: { wizard: Wizard }): ReactElement {
  const submit = (): void => void admin.handleSubmit(next)();
  return (
    <FormPage
      step={step}
      title="Admin sign-in"
      message="It protects your devices’ settings. Keep it from staff and customers."
      onSubmit={submit}
    >
      <FormField
        tall
        control={admin.control}
        name="username"
        label="Admin username"
        icon={User}
        autoComplete="username"
        returnKeyType="next"
        onSubmitEditing={() => admin.setFocus('password')}
      />
      <FormField
        tall
        secret
        autoFocus
        control={admin.control}
        name="password"
        label="Admin password"
        hint={`At least ${ADMIN_PASSWORD_MIN} characters. Note it somewhere safe: a new phone needs it, and nobody can reset it for you.`}
        icon={LockKeyhole}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
    </FormPage>
  );
}

export function SiteStep({ wizard: { step, site, next } }: { wizard: Wizard }): ReactElement {
  return (
    <FormPage
      step={step}
      title="Your site"
      message="The shop or office that this network serves."
      onSubmit={() => void site.handleSubmit(next)()}
    >
      <SiteDetailsFields form={site} tall />
    </FormPage>
  );
}

export function NetworkStep({ wizard: { step, network, next } }: { wizard: Wizard }): ReactElement {
  const submit = (): void => void network.handleSubmit(next)();
  return (
    <FormPage
      step={step}
      title="Your Wi-Fi"
      message="For staff, computers and printers. You can add networks for tills and guests afterwards."
      onSubmit={submit}
    >
      <FormField
        tall
        autoFocus
        control={network.control}
        name="ssid"
        label="Network name"
        hint="What people see in their phone’s Wi-Fi list (the SSID)."
        icon={Wifi}
        returnKeyType="next"
        onSubmitEditing={() => network.setFocus('passphrase')}
      />
      <WifiPasswordField tall control={network.control} name="passphrase" icon={LockKeyhole} onSubmitEditing={submit} />
    </FormPage>
  );
}
