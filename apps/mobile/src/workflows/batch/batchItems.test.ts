import { confirmValue } from '@/domain/fields/editing';
import { updateCapture } from '@/storage/captures';
import { PHOTOS } from '@dev/fakes/photos';
import { listStates, startBatch } from '@dev/testing/batch';
import { spyOnErrorReports } from '@dev/testing/errorReports';
import { confirmKind } from '../capture/changeKind';
import { listBatchItems } from './batchItems';
import { addPhotosToBatch } from './openBatch';

describe('review', () => {
  test.each([
    ['businessCard', { uncertainFields: ['address'] }, 'Unsure of the address'],
    ['receipt', { uncertainFields: ['total', 'date'] }, 'Unsure of the total and 1 more'],
    ['receipt', { fields: { total: null } }, 'Needs the total'],
    ['receipt', { alternativeKinds: ['bill'] }, 'Unsure what this is'],
    ['document', { readingProblem: 'illegible' }, 'The writing is hard to read'],
    [
      'medicine',
      { fields: { instructions: 'Take 1 tablet twice a day.' } },
      'Confirm the dose times',
    ],
  ])('a %s with %j needs a check: %s', async (kind, overrides, expectedReason) => {
    const { runtime, addPhoto } = await startBatch();

    await addPhoto(kind, overrides);

    expect(await listStates(runtime)).toEqual([['attention', expectedReason]]);
  });

  test.each([
    ['receipt', { uncertainFields: ['items.1'] }],
    ['poster', { fields: { end: null } }],
  ])('a %s with %j is ready', async (kind, overrides) => {
    const { runtime, addPhoto } = await startBatch();

    await addPhoto(kind, overrides);

    expect(await listStates(runtime)).toEqual([['ready', null]]);
  });

  test('a card whose kind is confirmed is ready', async () => {
    const { runtime, addPhoto } = await startBatch();
    const id = await addPhoto('receipt', { alternativeKinds: ['bill'] });

    await confirmKind(runtime, id);

    expect(await listStates(runtime)).toEqual([['ready', null]]);
  });

  test('a payment card is listed as blocked and is not uploaded', async () => {
    const { runtime, addPhoto, apiStub } = await startBatch();

    await addPhoto('receipt', {}, PHOTOS.paymentCard);

    expect(await listStates(runtime)).toEqual([['attention', 'Not uploaded']]);
    expect(apiStub.requests).toEqual([]);
  });

  test('a card becomes ready once its flagged value is confirmed', async () => {
    const { runtime, addPhoto } = await startBatch();
    const id = await addPhoto('businessCard', { uncertainFields: ['address'] });

    await updateCapture(runtime.database, id, (card) => confirmValue(card, { fieldId: 'address' }));

    expect(await listStates(runtime)).toEqual([['ready', null]]);
  });

  test('an import goes on after a photo that cannot be stored', async () => {
    const { runtime, imaging, services } = await startBatch();
    spyOnErrorReports(services);
    const photos = [{ isCorrupt: true }, PHOTOS.receipt].map((photo) => ({
      uri: imaging.createPhoto(photo),
    }));

    expect(await addPhotosToBatch(runtime, photos)).toEqual({ failedCount: 1 });
    expect(await listBatchItems(runtime)).toHaveLength(1);
  });
});
