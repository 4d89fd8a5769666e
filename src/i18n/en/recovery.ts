export const recovery = {
  failures: {
    unreadable: {
      title: 'Your diary could not be opened',
      hint: 'Nothing has been changed or deleted. Try again, or restart your phone.',
    },
    damaged: {
      title: 'Part of your diary is damaged',
      hint: 'Nothing has been changed or deleted. Save the raw data first, then choose how to go on.',
    },
    newerVersion: {
      title: 'Please update Semestra',
      hint: 'Your diary was saved by a newer version. It is untouched, and opens again after the update.',
    },
  },
  stillFailing: 'Your diary still cannot be opened.',
  saveRawData: 'Save the raw data',
  saveRawDataHint: 'A copy of everything, for repair',
  rawDataSaved: 'The raw data is saved.',
  salvage: {
    open: 'Keep what is readable',
    openHint: 'See first what can be kept',
    title: 'What can be kept',
    readable: 'Readable',
    unreadable: 'Not readable',
    unknownCount: 'number unknown',
    listIncomplete: 'The diary’s index is lost, so records may be missing that are not listed here.',
    consequence:
      'When you continue, unreadable records are removed from this phone. The raw data keeps a copy of them.',
    continue: 'Continue with these',
    startAgain: 'Start a new diary',
  },
};
