import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useBackButton } from '../../../hooks/useBackButton';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

interface PagerHeaderProps {
  pageIndex: number;
  pageCount: number;
  onBack(): void;
  /** The action at the right. */
  children: ReactNode;
}

function BackButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  useBackButton(onPress);
  return <IconButton icon={ArrowLeft} label={t('components.back')} onPress={onPress} />;
}

export function PagerHeader({
  pageIndex,
  pageCount,
  onBack,
  children,
}: PagerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {pageIndex > 0 ? (
          <BackButton onPress={onBack} />
        ) : (
          <Text variant="sheetTitle" color="accent" style={styles.appName}>
            {t('common.appName')}
          </Text>
        )}
        {children}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { step: pageIndex + 1, total: pageCount })}
        style={styles.steps}
      >
        {Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.step, index <= pageIndex && styles.reachedStep]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  appName: { paddingLeft: spacing.md },
  steps: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xl },
  step: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.divider },
  reachedStep: { backgroundColor: colors.accent },
}));
