import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from '@/components/layout/Card';

interface Props {
  /** A large IconSquare or DeviceIcon. */
  mark: ReactNode;
  name: string;
  caption: string;
  badge?: ReactNode;
  children?: ReactNode;
}

/** The head of a detail screen. */
export function IdentityCard({ mark, name, caption, badge, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        {mark}
        <View style={styles.words}>
          <AppText variant="section" heading selectable>
            {name}
          </AppText>
          <AppText variant="secondary">{caption}</AppText>
          {badge}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.xs },
});
