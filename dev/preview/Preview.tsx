import './preview.css';

import { App } from '@waypurse/app/src/App';
import type { Platform } from '@waypurse/app/src/platform/platform';
import { type ReactElement, Suspense, use } from 'react';

import { Panel } from './Panel';
import { PREVIEW_CONFIG_PATH, type PreviewConfig } from './previewConfig';
import { ShareDialog } from './ShareDialog';
import { createBrowserPlatform } from '../browser/browserPlatform';
import { forwardLinkToFirstTab } from '../browser/links';

type Startup = { config: PreviewConfig; platform: Platform } | { secondTabMessage: string };

/** A page that is being reloaded can still hold the lock for a moment. */
const LOCK_RETRY_DELAY_MS = 1000;

/** Only one tab of an origin can open the SQLite files. The lock is held until the tab closes. */
function tryTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(
      'waypurse-database',
      { ifAvailable: true },
      (lock) => new Promise(() => resolve(lock !== null)),
    );
  });
}

async function acquireTabLock(): Promise<boolean> {
  if (await tryTabLock()) return true;
  await new Promise((resolve) => setTimeout(resolve, LOCK_RETRY_DELAY_MS));
  return tryTabLock();
}

async function startPreview(): Promise<Startup> {
  if (await acquireTabLock()) {
    const config: PreviewConfig = await (await fetch(PREVIEW_CONFIG_PATH)).json();
    return { config, platform: createBrowserPlatform(config.apiUrl) };
  }
  return {
    secondTabMessage: forwardLinkToFirstTab()
      ? 'The link was passed to the Waypurse tab that is already open. You can close this one.'
      : 'Waypurse is already open in another tab, and only one can use the database. For a second phone, use the link in that tab’s panel.',
  };
}

const startup = startPreview();

function PreviewContent(): ReactElement {
  const result = use(startup);
  if ('secondTabMessage' in result) return <p className="second-tab">{result.secondTabMessage}</p>;
  return (
    <>
      <link rel="stylesheet" href="/vendor/leaflet.css" />
      <main className="phone">
        <App platform={result.platform} />
      </main>
      <Panel config={result.config} />
      <ShareDialog />
    </>
  );
}

export function Preview(): ReactElement {
  return (
    <div className="preview">
      <Suspense>
        <PreviewContent />
      </Suspense>
    </div>
  );
}
