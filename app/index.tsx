import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { AddSiteSheet } from '@/components/sites/AddSiteSheet';
import { DamagedList } from '@/components/sites/DamagedList';
import { SiteCard } from '@/components/sites/SiteCard';
import { Welcome } from '@/components/sites/Welcome';
import { space } from '@/constants/theme';
import { useSiteList } from '@/store/siteList';

export default function SiteListPage(): ReactElement {
  const { entries, fault } = useSiteList();
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState(false);

  if (entries.length === 0)
    return (
      <Screen header={<Header title="Lanward" subtitle="Your business’s Wi-Fi, from your phone" />}>
        {fault ? <DamagedList fault={fault} /> : <Welcome />}
      </Screen>
    );

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title="Sites"
          subtitle="Choose a network to manage"
          action={<Button kind="plain" label={editing ? 'Done' : 'Edit'} onPress={() => setEditing(!editing)} />}
        />
      }
      footer={
        <View style={styles.buttons}>
          <Button
            kind="secondary"
            label="Import"
            icon={FileDown}
            onPress={() => router.push('/import')}
            style={styles.button}
          />
          <Button label="Add a site" icon={Plus} onPress={() => setAdding(true)} style={styles.button} />
        </View>
      }
    >
      <ScreenList
        data={entries}
        extraData={editing}
        keyExtractor={(entry) => entry.site.id}
        renderItem={({ item }) => <SiteCard entry={item} editing={editing} />}
      />
      <AddSiteSheet visible={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
});
