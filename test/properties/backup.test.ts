import fc from 'fast-check';

import { FakeServer } from '../fakeServer';
import { dumpUserData, startLinkedApp, unwrapResult } from '../support/account';
import {
  operationSequence,
  OPERATIONS_START_TIME,
  PROPERTY_OPTIONS,
  runOperations,
} from '../support/operations';

jest.setTimeout(PROPERTY_OPTIONS.numRuns * 5000);

test('backup, then restore on another phone, is the identity', () =>
  fc.assert(
    fc.asyncProperty(operationSequence, async (operations) => {
      const server = new FakeServer();
      const source = await startLinkedApp(server, { localTime: OPERATIONS_START_TIME });
      await runOperations(source, operations);
      await unwrapResult(source.actions.backUp());
      await source.actions.rescheduleReminders();

      const { now, timeZone } = source.platform.clock.read();
      const target = await startLinkedApp(server, { timeZone });
      target.platform.clock.advance(now - target.platform.clock.read().now);
      await target.addItem({ name: 'Replaced' });
      await unwrapResult(target.actions.restoreBackup());

      expect(dumpUserData(target)).toEqual(dumpUserData(source));
      expect(new Set(target.notifications.pending)).toEqual(new Set(source.notifications.pending));
    }),
    PROPERTY_OPTIONS,
  ));
