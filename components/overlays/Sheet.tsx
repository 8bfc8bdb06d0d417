import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radius, sizes, space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { Overlay } from './Overlay';
import { RoundButton } from '@/components/controls/RoundButton';

interface Props {
  visible: boolean;
  title: string;
  /** Leave it out while the sheet must stay open. */
  onClose?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, footer, children }: Props): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose} place="flex-end" style={[styles.sheet, { paddingBottom: bottom }]}>
      <View style={styles.top}>
        <AppText variant="section" heading style={styles.title}>
          {title}
        </AppText>
        {onClose && <RoundButton icon={X} label="Close" onPress={onClose} />}
      </View>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { ...column, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  top: {
    minHeight: sizes.tall + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1 },
  content: { padding: space.lg, gap: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
});
