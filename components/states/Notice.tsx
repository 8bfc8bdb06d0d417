import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { Button, type Action } from '@/components/controls/Button';

const ICONS: Record<Tone, LucideIcon> = {
  accent: CircleCheck,
  danger: CircleAlert,
  warning: TriangleAlert,
  info: Info,
  neutral: Info,
};

interface Props {
  tone: Tone;
  title?: string;
  /** With no message, title or children it draws nothing, so a task's `error` can be passed as it is. */
  message?: string | null;
  actions?: Action[];
  children?: ReactNode;
}

export function Notice({ tone, title, message, actions = [], children }: Props): ReactElement | null {
  if (!title && !message && !children) return null;
  const Icon = ICONS[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon size={20} color={tones[tone].ink} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" style={styles.message}>
            {message}
          </AppText>
        ) : null}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} kind="secondary" style={styles.action} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.card },
  body: { flex: 1, gap: space.xs },
  title: { fontWeight: '600' },
  message: { color: colors.text },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  action: { maxWidth: '100%' },
});
