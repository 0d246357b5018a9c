import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';

import type { PublishedRates } from '@waypurse/server/rates/rateFeeds';

import { buildBdiCsv, buildEcbXml, buildEcbZip } from './bankFiles';
import { listenOnLoopback } from './loopback';

export type BankFault =
  'http-error' | 'html' | 'empty' | 'truncated' | 'disconnect' | 'zero-rate' | 'timeout';

interface Bank {
  /** Oldest first. */
  publications: PublishedRates[];
  fault: BankFault | null;
  requestedFiles: string[];
}

/** The business days in the ECB's 90-day file. */
const RECENT_PUBLICATION_COUNT = 62;

function listPublications({ publications, fault }: Bank): PublishedRates[] {
  const overrides = fault === 'zero-rate' && { USD: 0 };
  return publications.map(({ day, rates }) => ({ day, rates: { ...rates, ...overrides } })).reverse();
}

function buildFile(file: string, publications: PublishedRates[]): string | Uint8Array | undefined {
  if (file === 'eurofxref-daily.xml') return buildEcbXml(publications.slice(0, 1)).replaceAll('"', "'");
  if (file === 'eurofxref-hist-90d.xml') return buildEcbXml(publications.slice(0, RECENT_PUBLICATION_COUNT));
  if (file === 'eurofxref-hist.zip') return buildEcbZip(publications);
  const publication = publications.find(
    ({ day }) => file === `dailyRates?referenceDate=${day}&currencyIsoCode=EUR&lang=en`,
  );
  return publication && buildBdiCsv(publication);
}

function sendFile(response: ServerResponse, content: Buffer, fault: BankFault | null): void {
  const truncatedContent = content.subarray(0, content.lastIndexOf('\n', content.length * 0.8) + 1 || 40);
  if (fault === 'timeout') return;
  if (fault === 'http-error') response.writeHead(500).end();
  else if (fault === 'html') response.end('<!DOCTYPE html><html><body>Checking your browser</body></html>');
  else if (fault === 'empty') response.end();
  else if (fault === 'truncated') response.end(truncatedContent);
  else if (fault === 'disconnect') response.write(truncatedContent, () => response.destroy());
  else response.end(content);
}

/** Serves both banks' files on loopback. Tests change `ecb` and `bdi` to publish days and inject faults. */
export async function startBankServer(ecbPublications: PublishedRates[], bdiPublications: PublishedRates[]) {
  const ecb: Bank = { publications: ecbPublications, fault: null, requestedFiles: [] };
  const bdi: Bank = { publications: bdiPublications, fault: null, requestedFiles: [] };

  const server = createServer((request, response) => {
    const [, bankName, file = ''] = request.url!.split('/');
    const bank = bankName === 'ecb' ? ecb : bdi;
    bank.requestedFiles.push(file);
    const content = buildFile(file, listPublications(bank));
    if (content === undefined) response.writeHead(404).end();
    else sendFile(response, Buffer.from(content), bank.fault);
  });
  const host = await listenOnLoopback(server);

  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { ecb, bdi, ecbUrl: `http://${host}/ecb`, bdiUrl: `http://${host}/bdi`, close };
}
