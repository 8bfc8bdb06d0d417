import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { PickerField } from '@/components/fields/PickerField';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useTask } from '@/components/hooks/useTask';
import { supportDesk } from '@/domain/support';
import { copyText } from '@/platform/clipboard';
import { openWebPage } from '@/platform/webBrowser';
import { useOpenSite } from '@/store/openSite';

export default function SupportPage(): ReactElement {
  const site = useOpenSite((open) => open.site);
  const devices = useOpenSite((open) => open.devices);
  const [pickedId, setPickedId] = useState<string>();
  const [asking, setAsking] = useState(false);
  const device = devices.find(({ id }) => id === pickedId) ?? devices[0];
  const desk = supportDesk(site, device);

  const openHelp = useTask(() => openWebPage(desk.helpUrl));
  const openCase = useTask(async () => {
    setAsking(false);
    if (!desk.prefilled) await copyText(desk.caseText);
    await openWebPage(desk.caseUrl);
  });

  return (
    <Screen header={<Header title="Support" />}>
      {device && (
        <Card>
          <PickerField
            label="Which device is it about?"
            hint={[device.model, device.firmware].filter(Boolean).join(' · ')}
            options={devices.map(({ id, name }) => ({ value: id, label: name }))}
            value={device.id}
            onChange={setPickedId}
          />
        </Card>
      )}
      <Section title={`Help from ${desk.maker}`}>
        <Card flush>
          <Row
            icon={BookOpen}
            title="Support pages"
            caption="Guides and answers to common questions"
            onPress={openHelp.run}
          />
          <Row
            divider
            icon={MessageSquarePlus}
            title="Open a case"
            caption={desk.isPublic ? 'Ask the community, on a public page' : `Needs a ${desk.maker} account`}
            onPress={() => setAsking(true)}
          />
        </Card>
      </Section>
      {(openHelp.error ?? openCase.error) && (
        <Notice
          tone="danger"
          message="The page did not open. Check that this phone has a web browser, then try again."
        />
      )}
      <Card flush>
        <Row
          icon={Stethoscope}
          title="Tech-support dump"
          caption="Logs and settings to send privately, without passwords"
          onPress={() => router.push('/dump')}
        />
      </Card>
      <ConfirmDialog
        visible={asking}
        title={desk.isPublic ? 'This page is public' : `Open a case with ${desk.maker}`}
        message={
          desk.isPublic
            ? `Anyone can read what you post to ${desk.maker}, so never include a password. These lines are filled in, and you can edit them before posting.`
            : `${desk.maker}’s form cannot be filled in from a link, so these lines are copied for you to paste.`
        }
        confirmLabel={desk.prefilled ? 'Continue' : 'Copy and continue'}
        onConfirm={openCase.run}
        onCancel={() => setAsking(false)}
      >
        <Card>
          <AppText variant="label" selectable>
            {desk.caseText}
          </AppText>
        </Card>
      </ConfirmDialog>
    </Screen>
  );
}
