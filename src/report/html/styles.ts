import { Markup } from './markup';

/** The printable width of A4 inside the page margins, in CSS pixels. The printable height is 1026. */
export const PAGE_WIDTH = 697;

/** Each pair that must be told apart also differs in shape or lightness, so that a greyscale copy stays legible. */
export const COLORS = {
  text: '#15171a',
  secondaryText: '#50545c',
  accent: '#0a62d0',
  rule: '#d4d7dc',
  tile: '#f1f5fb',
  worn: '#137537',
  notWorn: '#8a6100',
  notWornFill: '#fff3c4',
  notLogged: '#a9adb5',
  threshold: '#c62828',
};

// Android's WebView enlarges text below 8px. The summary's height leaves slack for wider fonts and other margins.
export const STYLES = new Markup(`
@page { size: A4; margin: 36pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 11px/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  color: ${COLORS.text};
  word-wrap: break-word;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1 { font-size: 20px; line-height: 1.25; }
h2 { font-size: 12px; margin-bottom: 4px; }
svg { display: block; }
svg text { font-size: 9.5px; fill: ${COLORS.secondaryText}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { font-weight: normal; text-align: left; }
.secondary { color: ${COLORS.secondaryText}; }
.flex { display: flex; justify-content: space-between; }
.flex > * { min-width: 0; }
.half { width: 48%; }

.summary { display: flex; flex-direction: column; min-height: 985px; }
.summary > section { margin-top: 14px; }
.summary header { align-items: center; padding-bottom: 7px; border-bottom: 2px solid ${COLORS.accent}; }
.patient > div { flex: none; margin-left: 22px; }
.patient > div:first-child { flex: 1; margin-left: 0; }
.patient b { display: block; font-size: 12px; }
.tile { width: 24.2%; padding: 8px 9px; border-radius: 7px; background: ${COLORS.tile}; font-size: 10px; }
.tile b { display: block; font-size: 17px; white-space: nowrap; }
.legend span { margin-left: 12px; font-size: 9.5px; }
.legend svg { display: inline-block; margin-right: 4px; vertical-align: -1px; }
.intervals th, .intervals td { padding: 3px 0; border-bottom: 1px solid ${COLORS.rule}; text-align: right; white-space: nowrap; }
.intervals thead th { padding: 0 0 3px 8px; font-size: 9.5px; vertical-align: bottom; white-space: normal; }
.intervals tr th:first-child { width: 15%; padding-left: 0; text-align: left; }
.intervals .total > * { font-weight: bold; border-bottom: 0; }
.facts { font-size: 10px; }
.attachment { display: flex; white-space: nowrap; }
.attachment .title { overflow: hidden; text-overflow: ellipsis; }
.problem { padding-left: 12px; font-weight: bold; }
.summary footer { margin-top: auto; padding-top: 38px; font-size: 9px; }
.signatures { margin-bottom: 8px; font-size: 10px; }
.signatures div { padding-top: 2px; border-top: 1px solid ${COLORS.secondaryText}; }

.dense > section { margin-top: 11px; }
.dense .intervals tbody th, .dense .intervals td { padding: 1px 0; font-size: 9.5px; }

.page { page-break-before: always; }
.records { margin-bottom: 20px; font-size: 10px; page-break-inside: avoid; }
.records.long { page-break-inside: auto; }
.records .heading { align-items: baseline; padding-bottom: 3px; border-bottom: 1.5px solid ${COLORS.accent}; }
.records h2 { flex: none; margin: 0 24px 0 0; font-size: 14px; }
.records .heading p { text-align: right; }
.record { padding: 3px 0; border-bottom: 1px solid ${COLORS.rule}; page-break-inside: avoid; }
.cells { display: flex; }
.cells > div { flex: none; padding-right: 8px; }
.cells > .number { text-align: right; padding-right: 14px; }
thead .cells { align-items: flex-end; font-size: 9.5px; white-space: pre-line; }
.note { margin-top: 1px; font-style: italic; white-space: pre-line; }
`);
