import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FormField } from '@/components/fields/FormField';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { reportError } from '@/platform/log';
import { useSiteApi } from '@/store/openSite';
import { showToast } from '@/store/toast';
import { isSiteError } from '@/types/errors';
import { stackSignInSchema } from '@/types/stack';

const formSchema = stackSignInSchema.extend({ address: z.string().trim().min(1, 'Enter the stack’s IP address.') });

export default function AddStack(): ReactElement {
  const api = useSiteApi();
  const known = useLocalSearchParams<{ address?: string }>();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: known.address ?? '', username: '', password: '' },
  });

  const submit = handleSubmit(async ({ address, ...signIn }) => {
    try {
      const { id, name } = await api.addStack(address, signIn);
      showToast(`${name} is in this site`);
      router.replace({ pathname: '/stacks/[id]', params: { id } });
    } catch (error) {
      const field = formSchema.keyof().safeParse(isSiteError(error) && error.field).data;
      setError(field ?? 'root', { message: reportError('adding a stack', error) });
    }
  });

  return (
    <Screen
      header={<Header title="Add switch stack" />}
      footer={<Button large label="Add stack" onPress={submit} busy={formState.isSubmitting} />}
    >
      <AppText variant="secondary">
        For Cisco Catalyst 9300 stacks with RESTCONF turned on. Whoever installed yours will know its address and
        sign-in.
      </AppText>
      <Notice tone="danger" message={formState.errors.root?.message} />
      <Card title="The stack">
        <FormField control={control} name="address" label="IP address" hint="Such as 192.168.1.30" inputMode="url" />
        <FormField control={control} name="username" label="Switch username" hint="A user with privilege 15" />
        <FormField
          control={control}
          name="password"
          label="Switch password"
          hint="Kept in this phone’s secure storage"
          secret
          onSubmitEditing={() => submit()}
        />
      </Card>
    </Screen>
  );
}
