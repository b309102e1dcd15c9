import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActions, useAppState } from '../hooks/useAppStore';
import { createThemedStyles, FLOATING_SHADOW, radii, sizes, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Shows the store's snackbar. `Screen` and `OverlayHost` decide where. */
export function Snackbar(): ReactElement | null {
  const content = useAppState((state) => state.snackbar);
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { hideSnackbar } = useActions();
  if (!content) return null;
  const { message, action } = content;

  return (
    <View style={styles.snackbar}>
      <Text
        role="alert"
        variant="detail"
        weight="medium"
        maxScale={1.5}
        numberOfLines={action ? 3 : undefined}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
          style={styles.button}
        >
          <Text weight="bold" maxScale={1.5} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={t('components.dismiss')}
        onPress={() => hideSnackbar()}
        style={styles.button}
      >
        <X aria-hidden color={colors.inverseText} size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  message: {
    flex: 1,
    marginVertical: spacing.sm,
    marginRight: spacing.sm,
    color: colors.inverseText,
  },
  button: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { color: colors.inverseAccent },
}));
