import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Settings from 'lucide-react-native/icons/settings';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { goToSiteList } from '@/components/shell/navigation';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SiteHeader } from '@/components/layout/SiteHeader';
import { TaskTile } from '@/components/controls/TaskTile';
import { TileGrid } from '@/components/layout/TileGrid';
import { useSiteApi } from '@/store/openSite';

export default function MoreTab(): ReactElement {
  const { abilities } = useSiteApi();
  return (
    <Screen header={<SiteHeader title="More" />}>
      <Section title="Get help">
        <TileGrid>
          <TaskTile
            icon={LifeBuoy}
            title="Support"
            caption="Read the maker’s help or open a case"
            onPress={() => router.push('/support')}
          />
          <TaskTile
            icon={Stethoscope}
            title="Tech-support dump"
            caption="Gather logs to send to a helper"
            onPress={() => router.push('/dump')}
          />
        </TileGrid>
      </Section>
      <Section title="Your site">
        <TileGrid>
          {abilities.history && (
            <TaskTile
              icon={Clock}
              title="History"
              caption="See what was changed, and when"
              onPress={() => router.push('/history')}
            />
          )}
          <TaskTile
            icon={FileUp}
            title="Export site"
            caption="Save its settings to a file"
            onPress={() => router.push('/export')}
          />
          <TaskTile
            icon={FileDown}
            title="Import site"
            caption="Load settings from a file"
            onPress={() => router.push('/import')}
          />
          <TaskTile
            icon={Settings}
            title="Settings"
            caption="Name, country and time zone"
            onPress={() => router.push('/settings')}
          />
          <TaskTile icon={Store} title="All sites" caption="Switch to another site or add one" onPress={goToSiteList} />
        </TileGrid>
      </Section>
    </Screen>
  );
}
