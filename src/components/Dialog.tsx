import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, FLOATING_SHADOW, radii, spacing } from '../theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  /** Without these two the dialog reports running work, which a tap on the backdrop does not cancel. */
  confirmLabel?: string;
  onConfirm?(): void;
  /** Called by the cancel button, the backdrop and Android's back button. */
  onCancel(): void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Further buttons, between confirm and cancel. */
  children?: ReactNode;
}

/** A confirmation that is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay onRequestClose={onCancel}>
      <Scrim onPress={() => onConfirm && onCancel()} />
      <SafeAreaView style={styles.container}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={styles.dialog}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <OverlayTitle title={title} />
            <Text color="secondary" style={styles.message}>
              {message}
            </Text>
            {confirmLabel && onConfirm && (
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
              />
            )}
            {children}
            <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onCancel} />
          </ScrollView>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: isLargeText ? spacing.sm : spacing.gutter,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  content: {
    gap: spacing.sm,
    padding: isLargeText ? spacing.gutter : spacing.xl,
    paddingBottom: spacing.md,
  },
  message: { marginBottom: spacing.md },
}));
