import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type { Session } from '@waypurse/core/wire/accounts';
import axios, { type AxiosAdapter } from 'axios';

import { SqlJsDriver } from './sqlJsDriver';
import { createMemoryStorage, MemoryFileStorage, TestNetworkMonitor } from './testPhoneAdapters';
import { dropRequest, type HttpRequest, sendOverHttp } from './testPhoneHttp';
import type { OutboxEntry } from '../../app/src/db/outbox';
import { outbox } from '../../app/src/db/schema';
import type { ServicePlatform } from '../../app/src/platform/servicePlatform';
import type { Ledger } from '../../app/src/services/ledger';
import { type Account, type AccountState, openAccountWithStore } from '../../app/src/stores/accountStore';

/** sql.js is synchronous, so after one turn of the event loop every phone is idle or waiting for a reply. */
export function flushPhoneTasks(): Promise<void> {
  return setImmediate();
}

/** The app's real services and store on real SQLite. It starts offline, so that a test decides when it syncs. */
export class TestPhone {
  readonly sqlite = new SqlJsDriver();
  readonly files = new MemoryFileStorage();
  readonly network = new TestNetworkMonitor(false);
  readonly platform: ServicePlatform;
  /** The requests made while online. */
  readonly requests: HttpRequest[] = [];
  httpAdapter: AxiosAdapter = sendOverHttp;
  clockSkewMs = 0;
  isSessionExpired = false;
  private lastSession: Session | undefined;
  private openedAccount: Account | undefined;

  constructor(
    serverUrl: string,
    {
      getTime = () => Date.now(),
      generateId = randomUUID,
    }: Partial<Pick<ServicePlatform, 'getTime' | 'generateId'>> = {},
  ) {
    this.platform = {
      http: axios.create({
        baseURL: serverUrl,
        proxy: false,
        adapter: (request) => this.sendRequest(request),
      }),
      sqlite: this.sqlite,
      files: this.files,
      network: this.network,
      secureStorage: createMemoryStorage(),
      settingsStorage: createMemoryStorage(),
      getTime: () => getTime() + this.clockSkewMs,
      generateId,
    };
  }

  get isRunning(): boolean {
    return this.openedAccount !== undefined;
  }

  get account(): Account {
    if (!this.openedAccount) throw new Error('the phone has no open account');
    return this.openedAccount;
  }

  get session(): Session {
    if (!this.lastSession) throw new Error('the phone has never opened an account');
    return this.lastSession;
  }

  get state(): AccountState {
    return this.account.store.getState();
  }

  /** Opens the session's account in place of any that is open, as a sign-in or a start of the app does. */
  async openAccount(session: Session): Promise<void> {
    await this.closeAccount();
    this.lastSession = session;
    this.isSessionExpired = false;
    this.openedAccount = await openAccountWithStore(this.platform, session.user.id, session.token, () => {
      this.isSessionExpired = true;
    });
  }

  async closeAccount(): Promise<void> {
    const account = this.openedAccount;
    this.openedAccount = undefined;
    await account?.close();
  }

  /** Ends the app at once. Nothing more reaches the database; closing the account only clears its timers. */
  killApp(): void {
    this.sqlite.beforeStatement = undefined;
    this.sqlite.dropConnections();
    void this.closeAccount();
  }

  async restartApp(): Promise<void> {
    this.killApp();
    await this.openAccount(this.session);
  }

  killAppAfterStatements(statementCount: number): void {
    let remainingCount = statementCount;
    this.sqlite.beforeStatement = () => {
      if (remainingCount === 0) this.killApp();
      remainingCount -= 1;
    };
  }

  /** Connects through `httpAdapter` for the duration of `operation`, without a reconnect event. */
  async runOnline<Result>(operation: () => Promise<Result>, httpAdapter = this.httpAdapter): Promise<Result> {
    await flushPhoneTasks();
    const previous = { httpAdapter: this.httpAdapter, isConnected: this.network.isConnected };
    this.httpAdapter = httpAdapter;
    this.network.isConnected = true;
    try {
      return await operation();
    } finally {
      this.httpAdapter = previous.httpAdapter;
      this.network.isConnected = previous.isConnected;
    }
  }

  /** Runs one sync cycle online. Returns its error, or null. */
  attemptSync(httpAdapter?: AxiosAdapter): Promise<Error | null> {
    return this.runOnline(() => this.account.syncLoop.syncNow(), httpAdapter);
  }

  async runSync(): Promise<void> {
    const error = await this.attemptSync();
    if (error) throw error;
  }

  /** Returns the ledger that the screens show, or null when the trip is not available. */
  async findLedger(tripId: string): Promise<Ledger | null> {
    await this.account.loadLedger(tripId);
    return this.state.ledgers.get(tripId) ?? null;
  }

  async getLedger(tripId: string): Promise<Ledger> {
    const ledger = await this.findLedger(tripId);
    if (!ledger) throw new Error(`trip ${tripId} is not available on the phone`);
    return ledger;
  }

  readOutbox(): Promise<OutboxEntry[]> {
    return this.account.database.read((database) => database.select().from(outbox).orderBy(outbox.sequence));
  }

  private sendRequest(request: HttpRequest): ReturnType<AxiosAdapter> {
    if (!this.network.isOnline()) return dropRequest();
    this.requests.push(request);
    return this.httpAdapter(request);
  }
}
