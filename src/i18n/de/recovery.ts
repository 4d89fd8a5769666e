import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  failures: {
    unreadable: {
      title: 'Dein Tagebuch lässt sich nicht öffnen',
      hint: 'Es wurde nichts verändert oder gelöscht. Versuche es erneut oder starte dein Handy neu.',
    },
    damaged: {
      title: 'Ein Teil deines Tagebuchs ist beschädigt',
      hint: 'Es wurde nichts verändert oder gelöscht. Speichere zuerst die Rohdaten und wähle dann, wie es weitergeht.',
    },
    newerVersion: {
      title: 'Bitte aktualisiere Semestra',
      hint: 'Dein Tagebuch stammt aus einer neueren Version. Es ist unverändert und öffnet sich nach dem Update wieder.',
    },
  },
  stillFailing: 'Dein Tagebuch lässt sich weiterhin nicht öffnen.',
  saveRawData: 'Rohdaten speichern',
  saveRawDataHint: 'Eine Kopie von allem, zur Reparatur',
  rawDataSaved: 'Die Rohdaten sind gespeichert.',
  salvage: {
    open: 'Lesbares behalten',
    openHint: 'Erst ansehen, was erhalten bleibt',
    title: 'Das bleibt erhalten',
    readable: 'Lesbar',
    unreadable: 'Nicht lesbar',
    unknownCount: 'Anzahl unbekannt',
    listIncomplete: 'Das Verzeichnis des Tagebuchs fehlt. Es können also Einträge fehlen, die hier nicht genannt sind.',
    consequence:
      'Wenn du fortfährst, werden unlesbare Einträge von diesem Handy entfernt. Die Rohdaten bewahren eine Kopie davon.',
    continue: 'Damit fortfahren',
    startAgain: 'Neues Tagebuch beginnen',
  },
};
