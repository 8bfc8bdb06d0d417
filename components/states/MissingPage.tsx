import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { BlankState } from './BlankState';
import { Button } from '@/components/controls/Button';
import { Header } from '@/components/layout/Header';
import { goBack } from '@/components/shell/navigation';
import { Screen } from '@/components/layout/Screen';

/** For a detail screen whose subject has gone. */
export function MissingPage({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Screen header={<Header title={title} />}>
      <BlankState icon={SearchX} tone="neutral" title="No longer here" message={message}>
        <Button kind="secondary" label="Go back" onPress={goBack} />
      </BlankState>
    </Screen>
  );
}
