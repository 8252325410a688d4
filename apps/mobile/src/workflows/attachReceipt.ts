/** Gives an expense a receipt. The photo passes the card and ID check, and is not uploaded. */
import type { LocalDateTime, TextLine } from '@/api/generated';
import type { Capture } from '@/domain/capture';
import { COMPLETED_ACTION_VERSION } from '@/domain/completedAction';
import { type Expense, isZeroAmount } from '@/domain/expense';
import { toLocalDateTime } from '@/domain/localTime';
import { needsTiling } from '@/domain/tiling';
import type { ImageFile, SourcePhoto } from '@/services/imaging';
import { insertCapture } from '@/storage/captures';
import { findExpense, updateExpense } from '@/storage/expenses';
import { logExpenseAction } from './actions/logExpense';
import { addCutoutInBackground } from './capture/cutout';
import { inspectPhoto } from './capture/inspectPhoto';
import { getImagePaths, MAX_LONG_EDGE_PX, NEW_CAPTURE_DEFAULTS } from './capture/storePhoto';
import type { WorkflowContext } from './workflowContext';

/** `image` is a temporary file. An `unsure` photo is attached only if the user agrees. */
export type CheckedReceipt = {
  image: ImageFile;
  /** The temporary full-size copy of a very tall photo, from which the report is printed. */
  fullSizeUri: string | null;
  takenAt?: LocalDateTime;
  sensitivity: 'clear' | 'unsure';
  textLines: TextLine[];
};

/** Returns null, and keeps no copy of `photo`, if it shows a payment card or an ID. */
export async function checkReceipt(
  { services, locks }: WorkflowContext,
  photo: SourcePhoto,
): Promise<CheckedReceipt | null> {
  const { imageEditor, fileStore } = services;
  try {
    const image = await imageEditor.renderJpeg(photo.uri, { maxLongEdge: MAX_LONG_EDGE_PX });
    const tileSourceUri = needsTiling(image.sourceSize) ? photo.uri : null;
    const { sensitivity, textLines } = await locks.check.runExclusive(() =>
      inspectPhoto(services, { image, tileSourceUri }),
    );
    if (sensitivity === 'certain') {
      await fileStore.deleteTemporaryFile(image.uri);
      return null;
    }
    const { takenAt } = photo;
    const fullSizeUri = tileSourceUri && (await imageEditor.renderJpeg(tileSourceUri, {})).uri;
    return {
      image,
      fullSizeUri,
      takenAt,
      sensitivity,
      textLines: sensitivity === 'clear' ? textLines : [],
    };
  } finally {
    await fileStore.deleteTemporaryFile(photo.uri);
  }
}

export async function discardReceipt(
  { services }: WorkflowContext,
  { image, fullSizeUri }: CheckedReceipt,
): Promise<void> {
  await services.fileStore.deleteTemporaryFile(image.uri);
  if (fullSizeUri) await services.fileStore.deleteTemporaryFile(fullSizeUri);
}

/** Returns a receipt's card that holds the values of `expense`, and counts as logged. */
function buildLoggedCard(
  { services, settings }: WorkflowContext,
  { image, fullSizeUri, takenAt, sensitivity, textLines }: CheckedReceipt,
  { id: targetId, merchant, amount, currency, date, tax, category, tag }: Expense,
): Capture {
  const id = services.createUuid();
  const createdAt = services.clock.getNow();
  const { imagePath, tileSourcePath } = getImagePaths(id);
  // A card has no tax of zero.
  const taxText = tax === null || isZeroAmount(tax) ? '' : tax;
  const card: Capture = {
    ...NEW_CAPTURE_DEFAULTS,
    id,
    createdAt,
    capturedAt: takenAt ?? toLocalDateTime(createdAt),
    imagePath,
    imageWidth: image.width,
    imageHeight: image.height,
    tileSourcePath: fullSizeUri && tileSourcePath,
    state: { status: 'ready', sensitivity },
    textLines,
    kind: 'receipt',
    edits: { merchant, total: amount, currency, date, tax: taxText, category },
    tag,
  };
  const reading = logExpenseAction.readInput(card, settings.getState());
  if (!('input' in reading)) throw new Error(`the expense has no valid ${reading.missingFieldId}`);
  const record = { version: COMPLETED_ACTION_VERSION, targetId, input: reading.input };
  return { ...card, completedActions: { logExpense: record } };
}

/** Stores `receipt` as the expense's capture. Returns false if the expense has been deleted. */
export function attachReceipt(
  context: WorkflowContext,
  expenseId: string,
  receipt: CheckedReceipt,
): Promise<boolean> {
  const { services, database, locks } = context;
  return locks.files.runExclusive(async () => {
    const expense = await findExpense(database, expenseId);
    if (!expense) {
      await discardReceipt(context, receipt);
      return false;
    }
    const card = buildLoggedCard(context, receipt, expense);
    await services.fileStore.storeTemporaryFile(receipt.image.uri, card.imagePath);
    if (receipt.fullSizeUri && card.tileSourcePath) {
      await services.fileStore.storeTemporaryFile(receipt.fullSizeUri, card.tileSourcePath);
    }
    await insertCapture(database, card);
    await updateExpense(database, expenseId, { captureId: card.id });
    addCutoutInBackground(context, card);
    return true;
  });
}
