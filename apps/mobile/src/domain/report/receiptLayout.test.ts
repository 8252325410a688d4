import { layOutReceiptPages } from './receiptLayout';

const PHOTO = { width: 1200, height: 1600, lineHeight: 0.03 };

/** Names each tile "<entry number>.<part number>". */
function layOutPhotos(...photosOfEntries) {
  const entries = photosOfEntries.map((photos, index) => ({ number: index + 1, photos }));
  return layOutReceiptPages(entries).map((tiles) =>
    tiles.map(({ entry, partNumber }) => `${entry.number}.${partNumber}`),
  );
}

test('a page holds four photos, with every page of a receipt', () => {
  expect(layOutPhotos([PHOTO], [], [PHOTO, PHOTO, PHOTO], [PHOTO])).toEqual([
    ['1.1', '3.1', '3.2', '3.3'],
    ['4.1'],
  ]);
});

test('a photo with small text has its own page', () => {
  const smallTextPhoto = { ...PHOTO, lineHeight: 0.01 };

  expect(layOutPhotos([PHOTO], [smallTextPhoto], [PHOTO])).toEqual([['1.1'], ['2.1'], ['3.1']]);
});

test('a long photo is cut into sections', () => {
  expect(layOutPhotos([{ ...PHOTO, width: 400 }])).toEqual([['1.1', '1.2', '1.3']]);
});
