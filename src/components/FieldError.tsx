import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  const { textScale } = useTheme();
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <View style={{ paddingTop: 2 * textScale }}>
        <Icon icon={CircleAlert} color="danger" size={14 * textScale} strokeWidth={2.5} />
      </View>
      <Text role="alert" variant="caption" weight="medium" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
