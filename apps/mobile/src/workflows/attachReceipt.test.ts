import { findExpense } from '@/storage/expenses';
import { PHOTOS } from '@dev/fakes/photos';
import { storeExpenses } from '@dev/testing/expenses';
import { startRuntime } from '@dev/testing/runtime';
import { getActionState } from './actions/runAction';
import { attachReceipt, checkReceipt } from './attachReceipt';
import { uploadCapture } from './capture/uploadCapture';
import { clearAllData } from './clearAllData';
import { deleteExpense } from './deleteEntry';

const EXPENSE_ID = 'lunch';

async function startWithExpense(values = {}) {
  const context = await startRuntime();
  const { runtime, imaging } = context;
  await storeExpenses(context, [{ id: EXPENSE_ID, ...values }]);
  const checkPhoto = (photo) => checkReceipt(runtime, { uri: imaging.createPhoto(photo) });

  /** Returns the expense's capture. */
  async function attachPhoto(photo = PHOTOS.receipt) {
    await attachReceipt(runtime, EXPENSE_ID, await checkPhoto(photo));
    return context.readCapture((await findExpense(runtime.database, EXPENSE_ID)).captureId);
  }
  return { ...context, checkPhoto, attachPhoto };
}

test.each(['2.13', '0.00', null])(
  'the receipt of an expense with a tax of %j is a card that counts as logged',
  async (tax) => {
    const { runtime, attachPhoto } = await startWithExpense({ tax, tag: 'Como trip' });

    const card = await attachPhoto();

    expect(card).toMatchObject({ kind: 'receipt', edits: { total: '23.40' }, tag: 'Como trip' });
    expect(getActionState(card, 'logExpense', runtime.settings.getState())).toBe('done');
  },
);

test('a receipt is neither uploaded nor counted, also after a restart', async () => {
  const { attachPhoto, restartRuntime, apiStub } = await startWithExpense();
  const { id } = await attachPhoto();

  const { readCapture } = await restartRuntime();

  expect((await readCapture(id)).countedMonthKey).toBeNull();
  expect(apiStub.requests).toEqual([]);
});

test("a receipt's photo survives the orphan sweep", async () => {
  const { attachPhoto, restartRuntime, services } = await startWithExpense();
  const { imagePath } = await attachPhoto();

  await restartRuntime();

  expect(await services.fileStore.listFiles()).toEqual([imagePath]);
});

test('a very long receipt keeps its full-size copy for the report', async () => {
  const { attachPhoto, services } = await startWithExpense();

  const card = await attachPhoto({ width: 600, height: 6000, texts: ['Total 23.40'] });

  expect(await services.fileStore.listFiles()).toEqual([card.imagePath, card.tileSourcePath]);
});

test("Clear all data deletes a receipt's photo", async () => {
  const { runtime, attachPhoto, services } = await startWithExpense();
  await attachPhoto();

  await clearAllData(runtime);

  expect(await services.fileStore.listFiles()).toEqual([]);
});

test('a sideways payment card is refused, and no copy of it stays', async () => {
  const { checkPhoto, imaging } = await startWithExpense();

  expect(await checkPhoto({ ...PHOTOS.paymentCard, readableAtDegrees: 90 })).toBeNull();
  expect(imaging.listTemporaryFiles()).toEqual([]);
});

test('attaching an unsure photo stores no text, and is no consent to upload it', async () => {
  const { runtime, attachPhoto } = await startWithExpense();

  const { id, textLines } = await attachPhoto(PHOTOS.membershipCard);

  expect(textLines).toEqual([]);
  expect(await uploadCapture(runtime, id, 'bill')).toBe('needsConsent');
});

test('nothing is stored for an expense that is deleted during the check', async () => {
  const { runtime, checkPhoto, services } = await startWithExpense();
  const receipt = await checkPhoto(PHOTOS.receipt);
  await deleteExpense(runtime, EXPENSE_ID);

  expect(await attachReceipt(runtime, EXPENSE_ID, receipt)).toBe(false);
  expect(await services.fileStore.listFiles()).toEqual([]);
});
