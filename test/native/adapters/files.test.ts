import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createNativePlatform } from '../../../app/src/platform/native/nativePlatform';
import { stubDownloadedAsset, stubPrintedPdf, writeCacheFile } from '../support/deviceStubs';

const { files, readAssetAsBase64, shareSheet, sqlite } = createNativePlatform();

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe('files', () => {
  it('copies a picture into a new directory under the documents', async () => {
    await files.copyFile(writeCacheFile('picked.jpg', 'JPEG').uri, 'receipts/ana/1.jpg');
    expect(await files.getUri('receipts/ana/1.jpg')).toBe(`${Paths.document.uri}receipts/ana/1.jpg`);
  });

  it('lists relative paths', async () => {
    await files.copyFile(writeCacheFile('picked.jpg', 'JPEG').uri, 'receipts/ben/1.jpg');
    expect(await files.listFiles('receipts/ben')).toEqual(['receipts/ben/1.jpg']);
  });

  it('lists nothing in a missing directory', async () => {
    expect(await files.listFiles('receipts/missing')).toEqual([]);
  });

  it('deletes a file idempotently', async () => {
    await files.copyFile(writeCacheFile('picked.jpg', 'JPEG').uri, 'receipts/cleo/1.jpg');
    await files.deleteFile('receipts/cleo/1.jpg');
    await files.deleteFile('receipts/cleo/1.jpg');
    expect(await files.getUri('receipts/cleo/1.jpg')).toBeNull();
  });
});

describe('shareSheet', () => {
  it('shares a CSV as UTF-8 with its byte-order mark', async () => {
    await shareSheet.shareCsv('Waypurse-Köln.csv', '\ufeffö');
    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xb6]);
  });

  it('replaces an earlier export of the same name', async () => {
    await shareSheet.shareCsv('Waypurse-Trip.csv', 'first');
    await shareSheet.shareCsv('Waypurse-Trip.csv', 'second');
    expect(await getSharedFile().text()).toBe('second');
  });

  describe('with a printed report', () => {
    beforeEach(async () => {
      stubPrintedPdf('PDF');
      await shareSheet.sharePdf('Waypurse-Köln-東京.pdf', '<p>Report</p>');
    });

    it("shares it under the trip's name", () => {
      expect(getSharedFile().name).toBe('Waypurse-Köln-東京.pdf');
    });

    it('keeps it for its receiver while a CSV is exported', async () => {
      const report = getSharedFile();
      await shareSheet.shareCsv('Waypurse-Trip.csv', 'Date');
      expect(await report.text()).toBe('PDF');
    });
  });

  describe('with a captured view on a 3× screen', () => {
    const view = {} as View;

    beforeEach(async () => {
      const { uri } = writeCacheFile('capture.png', 'PNG');
      jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
      jest.mocked(captureRef).mockResolvedValue(Platform.OS === 'ios' ? uri.replace('file://', '') : uri);
      await shareSheet.shareSnapshot('Waypurse-Trip.png', view, { width: 1080, height: 1350 });
    });

    it('asks for points on iOS and pixels on Android', () => {
      const expected = Platform.OS === 'ios' ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
      expect(captureRef).toHaveBeenLastCalledWith(view, { format: 'png', ...expected });
    });

    it('shares the picture from a path on iOS and a URI on Android', async () => {
      expect(await getSharedFile().text()).toBe('PNG');
    });
  });

  it('resolves when sharing a text is cancelled', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await expect(shareSheet.shareText('Ben pays Ana €30.00')).resolves.toBeUndefined();
  });
});

it('reads an asset from its downloaded copy', async () => {
  stubDownloadedAsset('TTF');
  expect(await readAssetAsBase64(1)).toBe(btoa('TTF'));
});

describe('sqlite', () => {
  it('returns every row as an array, also when column names repeat', async () => {
    const connection = await sqlite.openDatabase('rows.db');
    const rows = await connection.query('SELECT ? AS id, ? AS id UNION ALL SELECT ?, ?', [
      '東京',
      1.5,
      null,
      2,
    ]);
    expect(rows).toEqual([
      ['東京', 1.5],
      [null, 2],
    ]);
  });

  it('runs a write once and returns no rows for it', async () => {
    const connection = await sqlite.openDatabase('writes.db');
    await connection.execute('CREATE TABLE items (id)');
    expect(await connection.query('INSERT INTO items VALUES (?)', [1])).toEqual([]);
    expect(await connection.query('SELECT count(*) FROM items', [])).toEqual([[1]]);
  });
});
