import type {
  FileStorage,
  KeyValueStorage,
  NetworkMonitor,
  Unsubscribe,
} from '../../app/src/platform/servicePlatform';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export class MemoryFileStorage implements FileStorage {
  /** The URI that each file was copied from, by path. It stands in for the file's content. */
  readonly sourceUris = new Map<string, string>();

  async copyFile(sourceUri: string, path: string): Promise<void> {
    this.sourceUris.set(path, sourceUri);
  }

  async getUri(path: string): Promise<string | null> {
    return this.sourceUris.get(path) ?? null;
  }

  async listFiles(directory: string): Promise<string[]> {
    return [...this.sourceUris.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async deleteFile(path: string): Promise<void> {
    this.sourceUris.delete(path);
  }
}

export class TestNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<() => void>();

  /** Assigning `isConnected` directly changes the state without notifying the app. */
  constructor(public isConnected: boolean) {}

  isOnline(): boolean {
    return this.isConnected;
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    for (const listener of [...this.listeners]) listener();
  }
}
