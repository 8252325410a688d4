import { describePlatform, getNativeModuleMock } from '@dev/testing/nativeModules';
import { barcodeReader } from './barcodeReader';

const { scanFromURLAsync } = getNativeModuleMock('ExpoCamera');
const PAYLOAD = 'WIFI:S:Attic;T:WPA;P:maple-4471;;';

test('the image is scanned for QR and PDF417 codes', async () => {
  scanFromURLAsync.mockResolvedValue([]);

  await barcodeReader.readBarcodes('file:///a.jpg');

  expect(scanFromURLAsync).toHaveBeenLastCalledWith('file:///a.jpg', ['qr', 'pdf417']);
});

describePlatform('ios', () => {
  test('a code without a text payload is skipped', async () => {
    scanFromURLAsync.mockResolvedValue([{ type: 'qr' }, { type: 'qr', data: PAYLOAD }]);

    expect(await barcodeReader.readBarcodes('file:///a.jpg')).toEqual([PAYLOAD]);
  });
});

describePlatform('android', () => {
  test('the raw payload is returned instead of the display text', async () => {
    scanFromURLAsync.mockResolvedValue([{ type: 256, data: 'Attic maple-4471', raw: PAYLOAD }]);

    expect(await barcodeReader.readBarcodes('file:///a.jpg')).toEqual([PAYLOAD]);
  });
});
