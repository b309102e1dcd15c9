import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { PanelScrollView } from '../../../components/PanelScrollView';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing, useIsLargeText } from '../../../theme';

interface StepScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame that the three steps of linking share. */
export function StepScreen({
  icon,
  title,
  message,
  footer,
  children,
}: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <Screen header={<StackHeader title={t('account.link.title')} />} footer={footer}>
      <PanelScrollView>
        <View style={styles.introduction}>
          {!isLargeText && <IconTile icon={icon} tone="accent" size={64} />}
          <Text role="heading" variant="sheetTitle" align="center" style={styles.text}>
            {title}
          </Text>
          <Text color="secondary" align="center" style={styles.text}>
            {message}
          </Text>
        </View>
        {children}
      </PanelScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  text: { alignSelf: 'stretch' },
});
