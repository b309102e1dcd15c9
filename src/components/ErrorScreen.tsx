import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { EmptyState } from './EmptyState';

interface ErrorScreenProps {
  cause: 'database' | 'render';
  onRetry(): void;
}

/** Replaces the whole app, so it does not depend on the navigator. */
export function ErrorScreen({ cause, onRetry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t(`components.error.${cause}.title`)}
          message={t(`components.error.${cause}.message`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.panel },
  content: { flexGrow: 1, padding: spacing.lg },
}));
