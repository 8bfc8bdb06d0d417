import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { openSite } from '@/store/openSite';
import type { SiteEntry } from '@/store/siteList';
import { countOf } from '@/utils/text';
import { SeverityBadge } from '../alerts/SeverityBadge';
import { Card } from '@/components/layout/Card';
import { afterPaint } from '@/platform/afterPaint';
import { goToSite } from '@/components/shell/navigation';
import { Notice } from '@/components/states/Notice';
import { RoundButton } from '@/components/controls/RoundButton';
import { Row } from '@/components/layout/Row';
import { useTask } from '@/components/hooks/useTask';
import { MODE_LOOKS } from './modeLooks';
import { RemoveSiteDialog } from './RemoveSiteDialog';

export function SiteCard({ entry, editing }: { entry: SiteEntry; editing: boolean }): ReactElement {
  const { site, deviceCount, worstSeverity } = entry;
  const { icon, name: mode } = MODE_LOOKS[site.mode];
  const [removing, setRemoving] = useState(false);
  const remove = (): void => setRemoving(true);
  const open = useTask(async () => {
    await afterPaint();
    await openSite(site);
    goToSite();
  });
  return (
    <View style={styles.site}>
      <Card flush>
        <Row
          icon={icon}
          title={site.name}
          caption={`${mode} · ${deviceCount === null ? 'Not opened yet' : countOf(deviceCount, 'device')}`}
          busy={open.busy}
          onPress={editing ? undefined : open.run}
          trailing={
            editing ? (
              <RoundButton icon={Trash} tone="danger" label={`Remove ${site.name}`} onPress={remove} />
            ) : (
              open.busy && <ActivityIndicator aria-hidden color={colors.accent} />
            )
          }
        >
          {worstSeverity && <SeverityBadge severity={worstSeverity} />}
        </Row>
      </Card>
      <Notice tone="danger" message={open.error} actions={[{ label: 'Remove this site', onPress: remove }]} />
      {removing && <RemoveSiteDialog site={site} onClose={() => setRemoving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ site: { gap: space.sm } });
