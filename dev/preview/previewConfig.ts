/** The addresses of the running dev services, which the page fetches at start. */
export interface PreviewConfig {
  apiUrl: string;
  inboxUrl: string;
}

export const PREVIEW_CONFIG_PATH = '/vendor/config.json';
