import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { WAYS_TO_ADD } from './waysToAdd';

const { setUp, dashboard, existing } = WAYS_TO_ADD;

export function Welcome(): ReactElement {
  return (
    <>
      <View style={styles.middle}>
        <BlankState
          icon={Store}
          title="No sites yet"
          message="A site is one shop or office and its Wi-Fi. Setting one up takes a few minutes and needs no account."
        >
          <Button large label={setUp.title} onPress={() => router.push(setUp.href)} />
          <Button large kind="secondary" label={dashboard.title} onPress={() => router.push(dashboard.href)} />
        </BlankState>
      </View>
      <Card flush>
        <Row
          icon={existing.icon}
          title={existing.title}
          caption={existing.caption}
          onPress={() => router.push(existing.href)}
        />
        <Row
          divider
          icon={FileDown}
          title="Import a site file"
          caption="From a backup that Lanward exported"
          onPress={() => router.push('/import')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
