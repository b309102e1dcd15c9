import type { ItemSummary } from '../../domain/forecast';
import { formatNotificationId } from '../../domain/notificationId';
import type { PredictedRefillAlert } from '../../domain/refillAlert';
import type { Reminder, ReminderGroup } from '../../domain/reminderPlan';
import { joinDetails } from '../../domain/text';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/i18n';
import type { NotificationContent } from '../../platform/reminderScheduler';

export interface TextOptions {
  formatter: Formatter;
  /** Leaves out everything that the user typed: names, categories and instructions. */
  isPrivate: boolean;
}

type NotificationText = Pick<NotificationContent, 'title' | 'body'>;

const { t } = i18n;

function describeSingle(
  { kind, dose }: Reminder,
  { formatter, isPrivate }: TextOptions,
): NotificationText {
  const isFollowUp = kind === 'followUp';
  const amount = t('notifications.doseAt', {
    quantity: formatter.formatQuantity(dose.amount, dose.unit),
    time: formatter.formatTime(dose.timeOfDay),
  });
  if (isPrivate) {
    return {
      title: t(isFollowUp ? 'notifications.privateFollowUpTitle' : 'notifications.privateTitle'),
      body: amount,
    };
  }
  return {
    title: isFollowUp ? t('notifications.followUpTitle', { name: dose.itemName }) : dose.itemName,
    body: joinDetails([
      amount,
      formatter.formatInstruction(dose),
      dose.categories.map(({ name }) => name).join(', '),
    ]),
  };
}

function describeSummary(
  group: ReminderGroup,
  { formatter, isPrivate }: TextOptions,
): NotificationText {
  const [{ kind, dose }] = group;
  return {
    title: t(
      kind === 'followUp' ? 'notifications.followUpSummaryTitle' : 'notifications.summaryTitle',
      {
        time: formatter.formatTime(dose.timeOfDay),
        count: group.length,
      },
    ),
    body: isPrivate
      ? t('notifications.privateSummaryBody')
      : group.map((reminder) => reminder.dose.itemName).join(', '),
  };
}

export function buildReminderContent(
  group: ReminderGroup,
  options: TextOptions,
): NotificationContent {
  const [{ kind, dose }] = group;
  if (group.length === 1) {
    const id = formatNotificationId({ type: 'dose', kind, occurrenceId: dose.id });
    return { id, channel: 'dose', hasActions: true, ...describeSingle(group[0], options) };
  }
  const id = formatNotificationId({
    type: 'summary',
    kind,
    localDate: dose.localDate,
    timeOfDay: dose.timeOfDay,
  });
  return { id, channel: 'dose', hasActions: false, ...describeSummary(group, options) };
}

export function buildRefillContent(
  item: ItemSummary,
  { formatter, isPrivate }: TextOptions,
): NotificationContent {
  const stock = formatter.formatStock(item.quantity, item.unit);
  const daysLeft = item.daysLeft === null ? null : t('common.daysLeft', { count: item.daysLeft });
  return {
    id: formatNotificationId({ type: 'refill', itemId: item.id }),
    channel: 'stock',
    hasActions: false,
    title: isPrivate
      ? t('notifications.privateRefillTitle')
      : t('notifications.refillTitle', { name: item.name }),
    body: joinDetails([stock, item.coversCourse ? t('common.enoughForCourse') : daysLeft]),
  };
}

export function buildPredictedRefillContent(
  { item, isBeforeDose }: PredictedRefillAlert,
  options: TextOptions,
): NotificationContent {
  const content = buildRefillContent(item, options);
  return isBeforeDose
    ? { ...content, body: t('notifications.refillTonight', { supply: content.body }) }
    : content;
}

export function buildFixedContent(type: 'notice' | 'test'): NotificationContent {
  return {
    id: formatNotificationId({ type }),
    channel: 'dose',
    hasActions: false,
    title: t(`notifications.${type}Title`),
    body: t(`notifications.${type}Body`),
  };
}
