import type { Logger } from 'pino';

import type { BackgroundTasks } from './backgroundTasks';
import type { Database } from './db/connection';
import type { Mailer } from './mail/mailer';
import type { RateService } from './rates/rateService';
import type { Settings } from './settings';

/** The dependencies of request handlers. */
export interface ServerContext {
  settings: Settings;
  database: Database;
  logger: Logger;
  mailer: Mailer;
  rates: RateService;
  tasks: BackgroundTasks;
  getNow(): Date;
  /** Asks the background job to resolve pending rates. Returns at once. */
  requestRateResolution(): void;
}
