import { File } from 'expo-file-system';
import { Share } from 'react-native';

import { getNativeModuleMock } from '@dev/testing/nativeModules';
import { sharing } from './sharing';

const CSV_URI = 'file:///mock/cache/Export/expenses.csv';

test('text is shared with its title as the subject', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText({ title: 'Plan', text: '- Ship it' });

  expect(Share.share).toHaveBeenCalledWith(
    { title: 'Plan', message: '- Ship it' },
    { subject: 'Plan' },
  );
});

test('a CSV file is shared under its name and type', async () => {
  await sharing.shareFile({ name: 'expenses.csv', type: 'text/csv', content: 'Caffè,23.40' });

  expect(getNativeModuleMock('ExpoSharing').shareAsync).toHaveBeenLastCalledWith(CSV_URI, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('a second export with the same name replaces the content', async () => {
  await sharing.shareFile({ name: 'expenses.csv', type: 'text/csv', content: 'Caffè,23.40' });
  await sharing.shareFile({ name: 'expenses.csv', type: 'text/csv', content: 'Thé,2.10' });

  expect(await new File(CSV_URI).text()).toBe('Thé,2.10');
});
