import { addDays, format } from 'date-fns';
import { useEffect, useReducer, useRef, useState } from 'react';
import { REMINDER_KINDS } from '../../src/diary';
import { LOCALES, type LocaleTag } from '../fakes/locales';
import { OUTCOME_OPTIONS, type Outcomes } from '../fakes/outcomes';
import type { InitialState } from '../initialState';
import { getPreviewNow, previewOutcomes, previewSettings, type PreviewSettings } from '../preview/settings';
import { OptionSelect } from './OptionSelect';

const SAMPLES = [
  { sample: 'week', label: 'One week' },
  { sample: 'fourMonths', label: 'Four months' },
  { sample: 'sevenMonths', label: 'Seven months' },
  { sample: 'tenYears', label: 'Ten years' },
] as const;

const LOCALE_TAGS = Object.keys(LOCALES) as LocaleTag[];
const OUTCOME_NAMES = Object.keys(OUTCOME_OPTIONS) as (keyof Outcomes)[];
const FONT_SCALES = [1, 1.3, 2];
const SCREEN_WIDTHS = [320, 390, 430];
const DAY_SHIFTS = [-1, 1, 7, 30];

/** The app in a phone-sized frame, beside the controls for its data, its device and its fakes. */
export function PreviewPage() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const [screenWidth, setScreenWidth] = useState(390);
  const [startsPremium, setStartsPremium] = useState(false);
  const settings = previewSettings.get();
  const outcomes = previewOutcomes.get();
  const getPreview = () => frame.current?.contentWindow?.preview;

  // The app changes outcomes too, for example the ownership after a purchase.
  useEffect(() => {
    window.addEventListener('storage', rerender);
    return () => window.removeEventListener('storage', rerender);
  }, []);

  function restartApp(): void {
    frame.current?.contentWindow?.location.reload();
    rerender();
  }

  function enterForeground(): void {
    getPreview()?.enterForeground();
    rerender();
  }

  async function installState(state: InitialState): Promise<void> {
    await getPreview()?.install(state);
    restartApp();
  }

  function installSample(sample: InitialState['sample']): Promise<void> {
    const sampleLanguage = settings.locale.startsWith('de') ? 'de' : 'en';
    return installState({ sample, sampleLanguage, premium: startsPremium });
  }

  function changeSettings(changes: Partial<PreviewSettings>): void {
    previewSettings.set(changes);
    restartApp();
  }

  function setClock(now: Date): void {
    previewSettings.set({ clockOffsetMs: now.getTime() - Date.now() });
    enterForeground();
  }

  function changeOutcomes(changes: Partial<Outcomes>): void {
    previewOutcomes.set(changes);
    enterForeground();
  }

  return (
    <main>
      <iframe ref={frame} title="Semestra" src="/preview/app" width={screenWidth} />
      <aside>
        <h1>Semestra preview</h1>
        <fieldset>
          <legend>Replace the diary</legend>
          {SAMPLES.map(({ sample, label }) => (
            <button key={sample} onClick={() => installSample(sample)}>
              {label}
            </button>
          ))}
          <button onClick={() => installState({})}>Fresh install</button>
          <label>
            Load samples with premium
            <input type="checkbox" checked={startsPremium} onChange={() => setStartsPremium(!startsPremium)} />
          </label>
        </fieldset>
        <fieldset>
          <legend>Clock: {format(getPreviewNow(), 'EEEE d MMMM yyyy')}</legend>
          {DAY_SHIFTS.map((dayCount) => (
            <button key={dayCount} onClick={() => setClock(addDays(getPreviewNow(), dayCount))}>
              {dayCount > 0 ? `+${dayCount}` : dayCount} d
            </button>
          ))}
          <button onClick={() => setClock(new Date())}>Today</button>
        </fieldset>
        <fieldset>
          <legend>Phone</legend>
          <OptionSelect
            label="Language and region"
            options={LOCALE_TAGS}
            value={settings.locale}
            onChange={(locale) => changeSettings({ locale })}
          />
          <OptionSelect
            label="Text size"
            options={FONT_SCALES}
            value={settings.fontScale}
            onChange={(fontScale) => changeSettings({ fontScale })}
          />
          <OptionSelect label="Screen width" options={SCREEN_WIDTHS} value={screenWidth} onChange={setScreenWidth} />
          {REMINDER_KINDS.map((kind) => (
            <button key={kind} onClick={() => getPreview()?.pressReminder(kind)}>
              Press {kind} reminder
            </button>
          ))}
          <button onClick={restartApp}>Restart</button>
        </fieldset>
        <fieldset>
          <legend>Outcomes of the fakes</legend>
          {OUTCOME_NAMES.map((name) => (
            <OptionSelect<string>
              key={name}
              label={name}
              options={OUTCOME_OPTIONS[name]}
              value={outcomes[name]}
              onChange={(value) => changeOutcomes({ [name]: value })}
            />
          ))}
        </fieldset>
      </aside>
    </main>
  );
}
