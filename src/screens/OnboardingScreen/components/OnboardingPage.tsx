import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { HorizontalSwipe } from '../../../components/HorizontalSwipe';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createThemedStyles, spacing } from '../../../theme';

interface OnboardingPageProps {
  title: string;
  message: string;
  onSwipe(step: 1 | -1): void;
  children: ReactNode;
}

export function OnboardingPage({
  title,
  message,
  onSwipe,
  children,
}: OnboardingPageProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <HorizontalSwipe onSwipe={onSwipe} style={styles.page}>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="name" weight="regular" color="secondary">
            {message}
          </Text>
        </View>
        <View style={styles.picture}>{children}</View>
      </HorizontalSwipe>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(() => ({
  content: { flexGrow: 1 },
  page: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  picture: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
}));
