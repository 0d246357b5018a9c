import type { AxiosInstance } from 'axios';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs statements that take no parameters. */
  execute(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqlConnection>;
  deleteDatabase(fileName: string): Promise<void>;
}

/** The app's document directory. Paths are relative, because its absolute path changes between iOS updates. */
export interface FileStorage {
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI that an image can display, or null when the file is missing. */
  getUri(path: string): Promise<string | null>;
  /** Returns the paths of the files in `directory`, which may not exist. */
  listFiles(directory: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` once for each change. */
  subscribe(listener: () => void): Unsubscribe;
}

/** What services need from the phone. It has no React, so tests supply it in Node. */
export interface ServicePlatform {
  /** A client whose `baseURL` is the API server. */
  http: AxiosInstance;
  sqlite: SqliteDriver;
  files: FileStorage;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  network: NetworkMonitor;
  /** The phone's clock, in milliseconds since the Unix epoch. */
  getTime(): number;
  generateId(): string;
}
