import { expect, type Page } from '@playwright/test';

import type { ApiStubState } from '@dev/api-stub/apiStub';
import type { FakeDeviceState } from '@dev/fakes/device';
import type { SampleName } from '@dev/preview/samples';

const FIXED_TIME = '2027-01-09T13:14';

const SCREENSHOT_VARIANTS = [
  { width: 390, height: 844, colorScheme: 'light', fontScale: 1 },
  { width: 360, height: 640, colorScheme: 'light', fontScale: 1 },
  { width: 360, height: 640, colorScheme: 'dark', fontScale: 1 },
  { width: 430, height: 932, colorScheme: 'dark', fontScale: 1 },
  { width: 430, height: 932, colorScheme: 'light', fontScale: 1 },
  { width: 360, height: 640, colorScheme: 'light', fontScale: 2 },
] as const;
const ANIMATION_DURATION_MS = 450;
const THEME_CHANGE_DURATION_MS = 150;

type LaunchOptions = {
  device?: Partial<FakeDeviceState>;
  /** The app's stored `settings`, `quota` or `entitlement`. */
  storage?: Record<string, object>;
  /** Recognition on the phone is slow in a browser, so only the tests that depend on it enable it. */
  controls?: { readsPhotoText?: boolean; sendsTextLines?: boolean };
};

/** Drives the app in the browser preview, and the phone that the preview simulates. */
export class PreviewApp {
  /** The path of each request that the page has sent to the real server. */
  readonly apiRequests: string[] = [];

  constructor(readonly page: Page) {
    page.on('request', (request) => {
      if (request.headers()['x-install-id']) this.apiRequests.push(new URL(request.url()).pathname);
    });
  }

  async launchApp({ device, storage, controls }: LaunchOptions = {}) {
    const items = {
      ...storage,
      'preview.device': { fixedTime: FIXED_TIME, ...device },
      'preview.controls': { readsPhotoText: false, ...controls },
    };
    await this.page.addInitScript((initialItems) => {
      for (const [key, value] of Object.entries(initialItems)) {
        localStorage[key] ??= JSON.stringify(value);
      }
    }, items);
    await this.page.goto('/');
    await expect(this.page.getByRole('tab', { name: 'Capture' })).toBeVisible();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens below the current one, which stay in the document. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true] *):visible'));
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: 'Capture' | 'History' | 'Expenses' | 'Settings') {
    await this.page.getByRole('tab', { name }).click();
  }

  async pointCameraAt(sample: SampleName) {
    await this.page.evaluate((name) => window.preview.controls.setState({ sample: name }), sample);
  }

  async takePhoto(sample: SampleName) {
    await this.pointCameraAt(sample);
    await this.pressButton('Take photo');
  }

  /** Takes the photo and waits for its result card. */
  async captureCard(sample: SampleName) {
    await this.takePhoto(sample);
    await expect(this.getButton('Ask')).toBeVisible();
  }

  async importPhotos(paths: string[]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Import');
    await (await fileChooser).setFiles(paths);
  }

  /** Swipes a row of History to the left, which reveals its Delete button. */
  async swipeRow(name: RegExp) {
    const { x, y, width, height } = await this.getButton(name).boundingBox();
    await this.page.mouse.move(x + width * 0.8, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * 0.4, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Adds an expense by hand, starting on the Expenses tab. */
  async addExpense({
    amount,
    merchant,
    date,
    currency,
    category,
    tag,
  }: Partial<Record<string, string>>) {
    await this.pressButton('Add expense');
    await this.page.getByRole('textbox', { name: 'Amount' }).fill(amount);
    await this.page.getByRole('textbox', { name: 'Merchant' }).fill(merchant);
    if (date) {
      await this.pressButton(/^Date/);
      await this.page.getByLabel('Date', { exact: true }).fill(date);
    }
    if (currency) {
      await this.pressButton(/^Currency/);
      await this.page.getByRole('searchbox').fill(currency);
      await this.page.getByRole('radio', { name: new RegExp(`^${currency}`) }).click();
    }
    if (tag) {
      await this.pressButton(/^Tag/);
      await this.page.getByRole('textbox', { name: 'Trip or client' }).fill(tag);
      await this.pressButton('Done');
    }
    if (category) await this.page.getByRole('radio', { name: category }).click();
    await this.pressButton('Save');
  }

  getDeviceState(): Promise<FakeDeviceState> {
    return this.page.evaluate(() => window.preview.device.getState());
  }

  async setDeviceState(changes: Partial<FakeDeviceState>) {
    await this.page.evaluate((state) => window.preview.device.setState(state), changes);
  }

  async setPermissions(changes: Partial<FakeDeviceState['permissions']>) {
    const { permissions } = await this.getDeviceState();
    await this.setDeviceState({ permissions: { ...permissions, ...changes } });
  }

  /** Sends the app's later requests to the API stub instead of the real server. */
  async stubApi(changes: Partial<ApiStubState>) {
    await this.page.evaluate((state) => {
      window.preview.controls.setState({ usesApiStub: true });
      window.preview.apiStub.setState(state);
    }, changes);
  }

  async executeSql(statement: string) {
    await this.page.evaluate(async (sql) => {
      const connection = await window.preview.openSqlConnection();
      await connection.executeStatement(sql, []);
    }, statement);
  }

  /** The preview's crash reporter logs to the console, which fails a test. Lasts over reloads. */
  async ignoreErrorReports() {
    const muteConsoleErrors = () => void (console.error = () => undefined);
    await this.page.addInitScript(muteConsoleErrors);
    await this.page.evaluate(muteConsoleErrors);
  }

  async setFontScale(fontScale: number) {
    await this.page.evaluate((state) => window.preview.controls.setState(state), { fontScale });
  }

  /** Writes screenshots/<name>/<width>-<theme>.png for three phone sizes, both themes and large text. */
  async saveScreenshots(name: string) {
    for (const { width, height, colorScheme, fontScale } of SCREENSHOT_VARIANTS) {
      await this.page.setViewportSize({ width, height });
      await this.setFontScale(fontScale);
      await this.page.waitForTimeout(ANIMATION_DURATION_MS);
      // React Native for Web misses a change of theme that coincides with a render.
      await this.page.emulateMedia({ colorScheme });
      await this.page.waitForTimeout(THEME_CHANGE_DURATION_MS);
      await this.page.screenshot({
        path: `screenshots/${name}/${width}-${colorScheme}${fontScale > 1 ? '-large' : ''}.png`,
        style: '.panel-handle { display: none }',
      });
    }
    await this.setFontScale(1);
    await this.page.setViewportSize({ width: 390, height: 844 });
  }
}
