import type { Page } from '@playwright/test';

import type { Expense } from '@/domain/expense';

import type { PreviewApp } from './previewApp';

/** `photos` are the URLs of the receipt's pages. */
export type SeededExpense = Partial<Expense> & { photos?: string[] };

/** Stores `expenses` directly, with copies of a captured receipt's row, and restarts the app. */
export async function seedExpenses(app: PreviewApp, expenses: SeededExpense[]) {
  await app.stubApi({ kind: 'receipt' });
  await app.captureCard('receipt');
  await app.page.evaluate(async (seededExpenses) => {
    const { executeStatement } = await window.preview.openSqlConnection();
    const fileDatabase = await new Promise<IDBDatabase>((resolve) => {
      const request = indexedDB.open('keyval-store');
      request.onsuccess = () => resolve(request.result);
    });
    await executeStatement('CREATE TEMP TABLE template AS SELECT * FROM captures', []);

    async function storePhoto(url: string, parentId: string | null) {
      const id = crypto.randomUUID();
      const bitmap = await createImageBitmap(await (await fetch(url)).blob());
      const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
      const context = canvas.getContext('2d');
      context.drawImage(bitmap, 0, 0);
      // A PDF stores identical images only once.
      context.fillText(id, 4, 12);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
      const path = `captures/${id}.jpg`;
      const transaction = fileDatabase.transaction('keyval', 'readwrite');
      transaction.objectStore('keyval').put(blob, path);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
      await executeStatement(
        'UPDATE template SET id = ?, parentId = ?, imagePath = ?, imageWidth = ?, imageHeight = ?, cutoutPath = NULL, countedMonthKey = NULL',
        [id, parentId, path, bitmap.width, bitmap.height],
      );
      await executeStatement('INSERT INTO captures SELECT * FROM template', []);
      return id;
    }

    for (const { photos = [], ...values } of seededExpenses) {
      const captureId = photos[0] ? await storePhoto(photos[0], null) : null;
      for (const url of photos.slice(1)) await storePhoto(url, captureId);
      const row = {
        id: crypto.randomUUID(),
        captureId,
        createdAt: 0,
        merchant: 'Caffè Lumina',
        date: '2027-01-09',
        amount: '23.40',
        currency: 'EUR',
        category: 'food',
        note: '',
        ...values,
      };
      const columns = Object.keys(row);
      await executeStatement(
        `INSERT INTO expenses (${columns}) VALUES (${columns.map(() => '?')})`,
        Object.values(row),
      );
    }
  }, expenses);
  await app.page.reload();
}

export async function openReport(app: PreviewApp) {
  await app.openTab('Expenses');
  await app.pressButton('Report');
  await app.getButton(/^Preview/).waitFor();
}

/** Presses Share PDF, and opens the markup that a phone would print. */
export async function openSharedReport(app: PreviewApp): Promise<Page> {
  await app.pressButton('Share PDF');
  await app.page.getByRole('link', { name: 'Open, then print to PDF' }).waitFor();
  const { sharedItems } = await app.getDeviceState();
  const reportPage = await app.page.context().newPage();
  await reportPage.goto(sharedItems.at(-1).content);
  return reportPage;
}

export function countPdfPages(pdf: Buffer): number {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

/** Returns the data URL of a receipt of `lineCount` lines, 600 px wide. */
export function drawLongReceipt(page: Page, lineCount: number): Promise<string> {
  return page.evaluate((count) => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: 600, height: (count + 2) * 32 });
    const context = canvas.getContext('2d');
    context.fillStyle = '#fbfaf5';
    context.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(context, { fillStyle: '#333', font: '22px monospace' });
    for (let line = 1; line <= count; line += 1) {
      const item = `${line} Pomodori pelati 400 g`.padEnd(36);
      context.fillText(`${item}1,${10 + (line % 90)}`, 30, (line + 1) * 32);
    }
    return canvas.toDataURL('image/jpeg');
  }, lineCount);
}
