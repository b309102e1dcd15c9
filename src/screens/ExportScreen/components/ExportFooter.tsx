import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import {
  getExportRefusal,
  MAX_EXPORT_RECORDS,
  sumRecordCounts,
  type ExportableItem,
  type ExportFormat,
} from '../../../domain/exportRequest';
import type { DateRange } from '../../../domain/time';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing, useIsLargeText } from '../../../theme';
import { useExportTask } from '../useExportTask';
import { useRecordCountFormatter } from '../useRecordCountFormatter';

/** The footer does not scroll, so its text grows less than the rest. */
const MAX_TEXT_SCALE = 1.4;

interface ExportFooterProps {
  format: ExportFormat;
  range: DateRange;
  selectedItems: readonly ExportableItem[];
}

export function ExportFooter({ format, range, selectedItems }: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const formatRecordCount = useRecordCountFormatter();
  const { progress, hasFailed, start } = useExportTask();
  const recordCount = sumRecordCounts(selectedItems);
  const refusal = getExportRefusal(recordCount);

  function getStatus(): { title: string; hint?: string; isError?: boolean } {
    if (progress !== null) return { title: t('exportScreen.preparing') };
    if (refusal === 'empty') {
      const hint = t(`exportScreen.${selectedItems.length === 0 ? 'chooseItems' : 'chooseDates'}`);
      return { title: t('exportScreen.nothingToExport'), hint };
    }
    const itemCountText = t('exportScreen.itemCount', { count: selectedItems.length });
    const title = `${formatRecordCount(recordCount)} · ${itemCountText}`;
    if (refusal === 'tooLarge') {
      const limit = formatRecordCount(MAX_EXPORT_RECORDS);
      return { title, hint: t('exportScreen.tooLarge', { limit }), isError: true };
    }
    return hasFailed ? { title, hint: t('exportScreen.failed'), isError: true } : { title };
  }

  const { title, hint, isError } = getStatus();
  useAnnouncement(hint ? `${title}. ${hint}` : title);

  return (
    <>
      <View style={styles.status}>
        <Text variant="detail" weight="semiBold" align="center" maxScale={MAX_TEXT_SCALE}>
          {title}
        </Text>
        {hint ? (
          <Text
            role={isError ? 'alert' : undefined}
            variant="caption"
            color={isError ? 'danger' : 'secondary'}
            align="center"
            maxScale={MAX_TEXT_SCALE}
          >
            {hint}
          </Text>
        ) : null}
      </View>
      {progress !== null && <ProgressBar fraction={progress} label={title} />}
      <Button
        label={t(`exportScreen.format.${format}.share`)}
        icon={isLargeText ? undefined : Share}
        isLoading={progress !== null}
        isDisabled={refusal !== null}
        onPress={() => void start({ format, range, itemIds: selectedItems.map(({ id }) => id) })}
      />
    </>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.xxs } });
