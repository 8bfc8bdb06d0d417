import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { Field } from '@/components/fields/Field';
import { Header } from '@/components/layout/Header';
import { goBack, goToSite, goToSiteList } from '@/components/shell/navigation';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { ForgottenPassword } from '@/components/setup/ForgottenPassword';
import { PageIntro } from '@/components/setup/PageIntro';
import { useTask } from '@/components/hooks/useTask';
import { refreshSite, useOpenSite, useSiteApi } from '@/store/openSite';

export default function SignInPage(): ReactElement {
  const api = useSiteApi();
  const siteName = useOpenSite((open) => open.site.name);
  const blocked = useOpenSite((open) => open.status.blocked !== null);
  const choosing = useOpenSite(({ devices }) => devices.length === 0) && api.abilities.adoption;
  const login = api.getLogin();
  const [username, setUsername] = useState(login.username);
  const [password, setPassword] = useState('');
  const complete = password !== '' && (!login.editable || username.trim() !== '');

  const signingIn = useTask(async () => {
    await api.signIn({ username: username.trim(), password });
    void refreshSite();
    goToSite();
  });

  return (
    <Screen white header={<Header title="Sign in" onBack={blocked ? goToSiteList : goBack} />}>
      <PageIntro
        icon={LockKeyhole}
        title={siteName}
        message={
          choosing
            ? 'This site has no devices yet. Choose the admin password that they will get.'
            : 'Sign in to manage this site. Its Wi-Fi keeps working meanwhile.'
        }
      />
      <Notice tone="danger" message={signingIn.error} />
      {login.editable && (
        <Field tall icon={User} label="Username" autoComplete="username" value={username} onChangeText={setUsername} />
      )}
      <Field
        tall
        secret
        icon={LockKeyhole}
        label="Admin password"
        autoComplete="current-password"
        returnKeyType="go"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => complete && void signingIn.run()}
      />
      {!choosing && <ForgottenPassword keptOnDevices={api.abilities.adminPassword} />}
      <Button large label="Sign in" onPress={signingIn.run} busy={signingIn.busy} disabled={!complete} />
      <Button kind="plain" label="All sites" onPress={goToSiteList} />
    </Screen>
  );
}
