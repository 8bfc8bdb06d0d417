import type { PhoneCut } from '@/types/push';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { JoinDetails } from '../network/JoinDetails';
import { Notice } from '@/components/states/Notice';
import type { Panel } from './panel';

export const phoneCutPanel = (cut: PhoneCut, apply: () => void, back: () => void): Panel => ({
  title: cut.certain ? 'This phone will be disconnected' : 'This phone may be disconnected',
  onClose: back,
  children: (
    <>
      <Notice tone={cut.rejoin ? 'warning' : 'danger'} message={cut.message} />
      {cut.rejoin && (
        <>
          <AppText>You will rejoin with these. Copy them before you go on.</AppText>
          <JoinDetails network={cut.rejoin} />
        </>
      )}
    </>
  ),
  // "Go back" lies where the review's button was, so that a double tap cannot confirm both.
  footer: (
    <>
      <Button
        large
        kind={cut.rejoin ? 'primary' : 'danger'}
        label={cut.rejoin ? 'Apply and rejoin' : 'Apply anyway'}
        onPress={apply}
      />
      <Button large kind="plain" label="Go back" onPress={back} />
    </>
  ),
});
