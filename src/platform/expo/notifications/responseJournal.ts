import { Directory, File, Paths } from 'expo-file-system';
import { z } from 'zod/v3';

const JOURNAL_DIRECTORY_NAME = 'notification-responses';

/** Written by `ResponseJournalDelegate.swift`. Dates are seconds since the Unix epoch. */
const journalEntrySchema = z.object({
  notificationId: z.string(),
  actionIdentifier: z.string(),
  deliveryDate: z.number(),
  responseDate: z.number(),
});

export interface JournalEntry extends z.infer<typeof journalEntrySchema> {
  remove(): void;
}

function readEntry(file: File): JournalEntry | null {
  try {
    return {
      ...journalEntrySchema.parse(JSON.parse(file.textSync())),
      remove(): void {
        // An overlapping delivery of the same entry may have deleted it.
        if (file.exists) file.delete();
      },
    };
  } catch (error) {
    console.warn(`Skipped the unreadable journal entry ${file.name}`, error);
    return null;
  }
}

/** Lists the button presses that iOS has recorded, oldest first. Always empty on Android. */
export function listJournalEntries(): JournalEntry[] {
  const directory = new Directory(Paths.document, JOURNAL_DIRECTORY_NAME);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((child): child is File => child instanceof File && child.extension === '.json')
    .flatMap((file) => readEntry(file) ?? [])
    .sort((first, second) => first.responseDate - second.responseDate);
}
