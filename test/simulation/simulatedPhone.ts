import type { RowData, TableName } from '@waypurse/core/wire/rows';
import { sql } from 'drizzle-orm';

import type { RowCopy } from '../../app/src/db/rows';
import type { ServicePlatform } from '../../app/src/platform/servicePlatform';
import { TestPhone } from '../support/testPhone';

export interface LoggedEdit extends RowCopy {
  userId: string;
  baseEditId: string | null;
}

type EditLogRecord = [string, string, TableName, string, string | null, string];

export class SimulatedPhone extends TestPhone {
  /** Saves a form that was opened at an earlier step, on the copies that it opened with. */
  saveOpenForm: (() => Promise<unknown>) | undefined;

  constructor(
    readonly name: string,
    options: Pick<ServicePlatform, 'getTime' | 'generateId'>,
  ) {
    // The network chooses a server for each request.
    super('', options);
  }

  get userId(): string {
    return this.session.user.id;
  }

  /** Copies outbox entries with a trigger, so that the log holds exactly the edits that were committed. */
  async createEditLog(): Promise<void> {
    await this.account.database.write(async (transaction) => {
      await transaction.run(
        sql`create table edit_log (edit_id, trip_id, table_name, row_id, base_edit_id, data)`,
      );
      await transaction.run(sql`
        create trigger log_edit after insert on outbox begin
          insert into edit_log
          values (new.edit_id, new.trip_id, new.table_name, new.row_id, new.base_edit_id, new.data);
        end`);
    });
  }

  async readEditLog(): Promise<LoggedEdit[]> {
    const records = await this.account.database.read((database) =>
      database.values<EditLogRecord>(sql`select * from edit_log`),
    );
    return records.map(([editId, tripId, table, rowId, baseEditId, data]) => ({
      userId: this.userId,
      editId,
      tripId,
      table,
      rowId,
      baseEditId,
      data: JSON.parse(data) as RowData,
    }));
  }
}
