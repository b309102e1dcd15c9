import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useNameLookup } from '../hooks/useNameLookup';
import { MAX_LOOKUP_QUERY_LENGTH } from '../store/lookupActions';
import { createThemedStyles, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RequestErrorBanner } from './RequestErrorBanner';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

interface NameLookupSheetProps {
  initialQuery: string;
  onSelect(name: string): void;
  /** Also called after a choice. */
  onClose(): void;
}

function Notice({ icon, message }: { icon: LucideIcon; message: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <IconTile icon={icon} tone="neutral" />
      <Text color="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

function NameList({
  names,
  onSelect,
}: Pick<NameLookupSheetProps, 'onSelect'> & { names: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('account.lookup.resultCount', { count: names.length }));
  return (
    <View>
      {names.map((name, index) => (
        <ListRow
          key={name}
          title={name}
          trailing={null}
          onPress={() => onSelect(name)}
          style={index > 0 && styles.dividedRow}
        />
      ))}
    </View>
  );
}

/** Searches the server's list of names. It is open while it is mounted. */
export function NameLookupSheet({
  initialQuery,
  onSelect,
  onClose,
}: NameLookupSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const [text, setText] = useState(initialQuery);
  const query = text.trim().slice(0, MAX_LOOKUP_QUERY_LENGTH);
  const { isSearching, result, retry } = useNameLookup(query);

  function selectName(name: string): void {
    onClose();
    onSelect(name);
  }

  function renderResult(): ReactElement {
    if (query === '') return <Notice icon={Search} message={t('account.lookup.prompt')} />;
    if (result?.ok && result.value.length > 0) {
      return <NameList names={result.value} onSelect={selectName} />;
    }
    if (isSearching || !result) {
      return <Notice icon={Search} message={t('account.lookup.searching')} />;
    }
    if (result.ok) return <Notice icon={SearchX} message={t('account.lookup.none', { query })} />;
    return (
      <>
        <RequestErrorBanner error={result.error} />
        <Button label={t('common.retry')} variant="tonal" onPress={retry} />
      </>
    );
  }

  return (
    <Sheet
      title={t('account.lookup.title')}
      subtitle={t('account.lookup.subtitle')}
      onClose={onClose}
    >
      <TextField
        label={t('account.lookup.label')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_LOOKUP_QUERY_LENGTH}
        autoFocus={initialQuery.trim() === ''}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          isSearching && (
            <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
          )
        }
      />
      {/* Filling the window keeps the sheet, and so the field, still while the results change. */}
      <View aria-busy={isSearching} style={[styles.results, { minHeight: height * 0.7 }]}>
        {renderResult()}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  spinner: { marginRight: spacing.md },
  results: { gap: spacing.md },
  notice: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
