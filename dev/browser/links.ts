import type { Unsubscribe } from '@waypurse/app/src/platform/servicePlatform';
import { LINK_PREFIX } from '@waypurse/core/sharing/links';

const linkChannel = new BroadcastChannel('waypurse-links');

/** Dev mails link to `/#/open/<purpose>/<code>` on the preview. Removes that from the address and returns its deep link. */
function takeLinkFromAddress(): string | null {
  const [, path] = location.hash.split('#/open/');
  if (!path) return null;
  history.replaceState(null, '', '/');
  return `${LINK_PREFIX}code/${path}`;
}

/** Returns whether the address held a link. */
export function forwardLinkToFirstTab(): boolean {
  const link = takeLinkFromAddress();
  if (link) linkChannel.postMessage(link);
  return link !== null;
}

export function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  const subscription = new AbortController();
  function reportAddressLink(): void {
    const link = takeLinkFromAddress();
    if (link) listener(link);
  }
  reportAddressLink();
  window.addEventListener('hashchange', reportAddressLink, subscription);
  linkChannel.addEventListener('message', (event) => listener(event.data), subscription);
  return () => subscription.abort();
}
