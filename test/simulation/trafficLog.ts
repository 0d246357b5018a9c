import assert from 'node:assert/strict';

import type { Entry, EntryResult, PullResponse, PushResponse, SyncRow } from '@waypurse/core/wire/sync';
import type { AxiosResponse } from 'axios';

import { type HttpRequest, isPull, isPush, parseEntries } from '../support/testPhoneHttp';

/** Records what the servers answered, whether or not a phone received it, and checks each reply. */
export class TrafficLog {
  /** The first result of each entry, by entry id. */
  readonly results = new Map<string, EntryResult>();
  /** Every copy that a server reported as current. */
  readonly rows: SyncRow[] = [];
  private readonly entries = new Map<string, Entry>();

  recordExchange(request: HttpRequest, { status, data }: AxiosResponse<string>, serverTime: number): void {
    assert(status !== 400 && status !== 500, `${request.method} ${request.url} got ${status}: ${data}`);
    if (status !== 200) return;

    if (isPush(request)) {
      for (const entry of parseEntries(request)) this.recordEntry(entry);
      for (const result of (JSON.parse(data) as PushResponse).results) {
        this.recordResult(result);
        if (result.row) this.recordRow(result.row, serverTime);
      }
    } else if (isPull(request)) {
      for (const row of (JSON.parse(data) as PullResponse).rows) this.recordRow(row, serverTime);
    }
  }

  private recordEntry(entry: Entry): void {
    assert.deepEqual(
      entry,
      this.entries.get(entry.id) ?? entry,
      `entry ${entry.id} changed after it was sent`,
    );
    this.entries.set(entry.id, entry);
  }

  private recordResult(result: EntryResult): void {
    const firstResult = this.results.get(result.id) ?? result;
    this.results.set(result.id, firstResult);
    assert.notEqual(result.reason, 'invalid_entry', `entry ${result.id} is invalid: ${result.message}`);
    // Deleting a trip strips the rows from its stored results.
    const hasSameVersion = !result.row || !firstResult.row || result.row.version === firstResult.row.version;
    assert(
      result.status === firstResult.status && hasSameVersion,
      `entry ${result.id} was applied twice: ${firstResult.status} at version ${firstResult.row?.version}, ` +
        `then ${result.status} at version ${result.row?.version}`,
    );
  }

  private recordRow(row: SyncRow, serverTime: number): void {
    assert(
      Date.parse(row.data.updated_at) <= serverTime,
      `edit ${row.edit_id} is stamped ${row.data.updated_at}, after the server's clock`,
    );
    this.rows.push(row);
  }
}
