import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { WAYS_TO_ADD } from './waysToAdd';

export function AddSiteSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet visible={visible} title="Add a site" onClose={onClose}>
      <Card flush>
        {Object.values(WAYS_TO_ADD).map(({ href, ...way }, index) => (
          <Row
            key={href}
            {...way}
            divider={index > 0}
            onPress={() => {
              onClose();
              router.push(href);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
