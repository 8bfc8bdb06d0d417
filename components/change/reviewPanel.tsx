import Router from 'lucide-react-native/icons/router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSiteIfOpen } from '@/store/openSite';
import type { ChangePlan } from '@/types/push';
import { countOf, listInWords } from '@/utils/text';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/display/Fact';
import { Notice } from '@/components/states/Notice';
import { ChangeList } from './ChangeList';
import type { Panel } from './panel';

interface Props {
  plan: ChangePlan;
  undoes: boolean;
}

export const reviewPanel = ({ plan, undoes }: Props, apply: () => void, cancel: () => void): Panel => ({
  title: 'Review the change',
  onClose: cancel,
  children: <Review plan={plan} undoes={undoes} />,
  footer: <Button large label={plan.phoneCut ? 'Continue' : 'Apply'} onPress={apply} />,
});

function effectOnClients({ clientsDropped, clientsStranded = 0 }: ChangePlan): string {
  if (clientsDropped === 0) return 'Nobody';
  const all = countOf(clientsDropped, 'client');
  if (clientsStranded === 0) return `${all}, at least for a moment`;
  const who = clientsStranded < clientsDropped ? `${clientsStranded} of them` : clientsDropped > 1 ? 'Each' : 'It';
  return `${all}. ${who} must be joined again by hand`;
}

function effectOnPhone({ phoneCut, phoneMayBeRefused, clientsDropped }: ChangePlan): string {
  if (phoneCut) return phoneCut.certain ? 'Will be disconnected' : 'May be disconnected';
  if (phoneMayBeRefused) return 'Stays where it is, but may be refused on your own networks';
  return clientsDropped > 0 ? 'Keeps its access' : 'Stays connected';
}

function Review({ plan, undoes }: Props): ReactElement {
  const { changes, devices, warnings } = plan;
  const siteName = useSiteIfOpen((open) => open?.site.name ?? '');
  const namesWith = (reason: string | null): string =>
    listInWords(devices.filter(({ unavailable }) => unavailable === reason).map(({ name }) => name));
  const reasons = [...new Set(devices.flatMap(({ unavailable }) => unavailable ?? []))];
  return (
    <>
      {undoes && <AppText>This puts back the settings from before your last change.</AppText>}
      <ChangeList changes={changes} />
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {reasons.map((reason) => (
        <Notice key={reason} tone="warning" title={`${namesWith(reason)} cannot take it now`} message={reason} />
      ))}
      <Card>
        <Fact icon={Store} label="Site" value={siteName} />
        <Fact icon={Router} label="Goes to" value={namesWith(null) || 'No device for now'} />
        <Fact icon={Users} label="Disconnects" value={effectOnClients(plan)} />
        <Fact icon={Smartphone} label="This phone" value={effectOnPhone(plan)} />
      </Card>
    </>
  );
}
