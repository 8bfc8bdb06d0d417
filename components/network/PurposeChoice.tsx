import type { ReactElement } from 'react';
import { View } from 'react-native';
import { offeredPurposes, type Purpose } from '@/domain/purposes';
import { useOpenSite, useSiteApi } from '@/store/openSite';
import { quoted } from '@/utils/text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { PURPOSE_LOOKS } from './purposeLooks';

const QUESTION = 'What is it for?';

export function PurposeChoice({ value, onPick }: { value: Purpose; onPick: (purpose: Purpose) => void }): ReactElement {
  const { abilities } = useSiteApi();
  const guestName = useOpenSite(({ networks }) => networks.find(({ isGuest }) => isGuest)?.ssid);
  return (
    <Card flush title={QUESTION}>
      <View role="radiogroup" aria-label={QUESTION}>
        {offeredPurposes(abilities).map((purpose, index) => {
          const taken = purpose === 'guests' && value !== purpose && guestName !== undefined;
          return (
            <Row
              key={purpose}
              {...PURPOSE_LOOKS[purpose]}
              {...(taken && { caption: `Guests already have ${quoted(guestName)}.` })}
              single
              checked={purpose === value}
              divider={index > 0}
              disabled={taken}
              onPress={() => onPick(purpose)}
            />
          );
        })}
      </View>
    </Card>
  );
}
