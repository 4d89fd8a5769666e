import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { DEFAULT_NOW } from '../../dev/fakes/defaultNow';
import type { LocaleTag } from '../../dev/fakes/locales';
import type { Outcomes } from '../../dev/fakes/outcomes';
import type { InitialState } from '../../dev/initialState';
import type { Appearance, Language, ReminderKind } from '../../src/diary';

export interface OpenOptions extends Omit<InitialState, 'sampleLanguage'> {
  /** The phone's language. It also selects the region, GB or DE, unless `locale` is set. */
  language?: Language;
  locale?: LocaleTag;
  appearance?: Appearance;
  /** A wall-clock time, `YYYY-MM-DDTHH:mm:ss`. The clock runs on from it. */
  now?: string;
  fontScale?: number;
}

export interface TestFile {
  name: string;
  buffer: Buffer;
}

const APP_URL = '/preview/app?dev=false';
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Operates the phone around the app: its state at launch, its clock, and the system's dialogs. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** Installs the app with `options` and starts it. Without a diary or a sample, it starts as a fresh install. */
  async open({ language = 'en', locale, appearance, now = DEFAULT_NOW, fontScale = 1, ...state }: OpenOptions = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await this.page.goto(`${APP_URL}&paused`);
    await this.setClock(now);
    const preferences = appearance ? { ...state.preferences, appearance } : state.preferences;
    await this.page.evaluate(
      async ({ settings, initialState, url }) => {
        window.preview.setSettings(settings);
        await window.preview.install(initialState);
        await window.preview.start();
        history.replaceState(null, '', url);
      },
      {
        settings: { locale: locale ?? (language === 'de' ? 'de-DE' : 'en-GB'), fontScale },
        initialState: { ...state, preferences, sampleLanguage: language },
        url: APP_URL,
      },
    );
    await this.waitForContent();
  }

  /** Restarts the app on the same storage. */
  async reload() {
    await this.page.reload();
    await this.waitForContent();
  }

  /** Moves the clock, and returns the app to the foreground. */
  async setNow(now: string) {
    await this.setClock(now);
    await this.enterForeground();
  }

  enterForeground() {
    return this.page.evaluate(() => window.preview.enterForeground());
  }

  setOutcomes(outcomes: Partial<Outcomes>) {
    return this.page.evaluate((changes) => window.preview.setOutcomes(changes), outcomes);
  }

  pressReminder(kind: ReminderKind) {
    return this.page.evaluate((reminderKind) => window.preview.pressReminder(reminderKind), kind);
  }

  getScheduledReminders() {
    return this.page.evaluate(() => window.preview.getScheduledReminders());
  }

  /** Resolves with the calls that the fakes have recorded since the app last started. */
  getCalls() {
    return this.page.evaluate(() => window.preview.calls);
  }

  readStoredData() {
    return this.page.evaluate(() => window.preview.readStoredData());
  }

  readStoredFiles() {
    return this.page.evaluate(() => window.preview.readStoredFiles());
  }

  /** Confirms the open picker with `YYYY-MM-DD`. The picker stays open for a date outside its limits. */
  async pickDate(date: string) {
    const picker = this.page.getByTestId('date-time-picker');
    await picker.locator('input').fill(date);
    await picker.getByRole('button', { name: 'OK' }).click();
  }

  /** Confirms the open picker with `HH:mm`. */
  pickTime(time: string) {
    return this.pickDate(time);
  }

  /** Presses `trigger`, and answers the file or image picker that opens with `file`. */
  async chooseFile(trigger: Locator, { name, buffer }: TestFile) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  /** Presses `trigger`, and resolves with the first file that the app then saves or shares. */
  async receiveFile(trigger: Locator): Promise<TestFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download', { timeout: 60_000 }), trigger.click()]);
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  }

  private setClock(now: string) {
    return this.page.evaluate(
      (time) => window.preview.setSettings({ clockOffsetMs: new Date(time).getTime() - Date.now() }),
      now,
    );
  }

  private waitForContent() {
    return expect(this.page.locator('#root')).toContainText(/\w/);
  }
}
