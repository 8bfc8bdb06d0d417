import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/states/Notice';
import { Overlay } from './Overlay';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  danger?: boolean;
  /** Follows another dialog, so its buttons change places: a double tap then cancels. */
  second?: boolean;
  busy?: boolean;
  error?: string | null;
  /** Between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog(props: Props): ReactElement | null {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel, danger, busy, error } = props;
  if (!props.visible) return null;
  return (
    <Overlay label={title} onClose={busy ? undefined : onCancel} place="center" style={styles.dialog}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <AppText variant="header" heading>
          {title}
        </AppText>
        <AppText tone="neutral">{message}</AppText>
        {props.children}
        <Notice tone="danger" message={error} />
      </ScrollView>
      <View style={[styles.buttons, props.second && styles.swapped]}>
        <Button kind="plain" label={cancelLabel} onPress={onCancel} disabled={busy} style={styles.button} />
        <Button
          kind={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          busy={busy}
          style={styles.button}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '90%', maxWidth: 420, borderRadius: radius.sheet },
  content: { padding: space.xl, paddingBottom: space.lg, gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm, padding: space.xl, paddingTop: space.xs },
  swapped: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  button: { flexGrow: 1, maxWidth: '100%' },
});
