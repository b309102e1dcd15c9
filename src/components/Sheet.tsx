import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  OVERLAY_TRANSITION_MS,
  radii,
  spacing,
  useIsLargeText,
} from '../theme';
import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { UnsavedInputContext } from './UnsavedInputGuard';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A tile before the title. */
  leading?: ReactNode;
  /** Called by the close button, the backdrop, a swipe down and Android's back button. */
  onClose(): void;
  /** May hold an `UnsavedInputGuard`. */
  children: ReactNode;
}

// The library's own background and handle are announced as sliders.
function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      exiting={SlideOutDown.duration(OVERLAY_TRANSITION_MS)}
      style={[style, styles.background]}
    />
  );
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** A bottom sheet that is open while it is mounted. It fits its content and scrolls when taller. */
export function Sheet({ title, subtitle, leading, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  const subtitleText = subtitle ? (
    <Text variant="detail" color="secondary">
      {subtitle}
    </Text>
  ) : null;
  return (
    <>
      <Overlay onRequestClose={requestClose}>
        <Scrim onPress={requestClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={insets.top + spacing.xl}
          enablePanDownToClose={!hasUnsavedInput}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={requestClose}
              style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            >
              <View style={styles.header}>
                {!isLargeText && leading}
                <View style={styles.titles}>
                  <OverlayTitle title={title} />
                  {!isLargeText && subtitleText}
                </View>
                <IconButton
                  icon={X}
                  label={t('components.close')}
                  color="secondary"
                  isFilled
                  onPress={requestClose}
                />
              </View>
              {isLargeText && subtitleText}
              <UnsavedInputContext value={setHasUnsavedInput}>{children}</UnsavedInputContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Overlay>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginRight: -spacing.xs,
  },
  titles: { flex: 1, alignSelf: 'center' },
}));
