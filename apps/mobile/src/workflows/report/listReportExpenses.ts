import type { TextLine } from '@/api/generated';
import type { Capture } from '@/domain/capture';
import { canDisplayPhoto } from '@/domain/captureState';
import type { DateRange, ExpenseWithReceipt, ReceiptPhoto } from '@/domain/report/expenseReport';
import type { FileStore } from '@/services/persistence';
import { readReportRows } from '@/storage/reportRows';
import type { WorkflowContext } from '../workflowContext';

function getMedianLineHeight(lines: TextLine[]): number | null {
  const heights = lines.map(({ boundingBox }) => boundingBox.height);
  return heights.sort((first, second) => first - second)[Math.floor(heights.length / 2)] ?? null;
}

/** Prefers the full-size copy of a very tall photo. Returns null if the page has lost its files. */
async function findPhoto(fileStore: FileStore, page: Capture): Promise<ReceiptPhoto | null> {
  const { tileSourcePath, imagePath, imageWidth: width, imageHeight: height, textLines } = page;
  for (const path of [tileSourcePath, imagePath]) {
    if (path !== null && (await fileStore.hasFile(path))) {
      return { path, width, height, lineHeight: getMedianLineHeight(textLines) };
    }
  }
  return null;
}

/** Returns the range's expenses, oldest first. A blocked or unchecked page is left out. */
export async function listReportExpenses(
  { database, services }: WorkflowContext,
  range: DateRange,
): Promise<ExpenseWithReceipt[]> {
  const { expenses, pages } = await readReportRows(database, range);
  const photosByCaptureId = new Map<string | null, ReceiptPhoto[]>();
  for (const page of pages.filter(({ state }) => canDisplayPhoto(state))) {
    const captureId = page.parentId ?? page.id;
    const photo = await findPhoto(services.fileStore, page);
    const earlierPhotos = photosByCaptureId.get(captureId) ?? [];
    if (photo) photosByCaptureId.set(captureId, [...earlierPhotos, photo]);
  }
  return expenses.map((expense) => ({
    ...expense,
    photos: photosByCaptureId.get(expense.captureId) ?? [],
  }));
}
