export const documents = {
  add: 'Add document',
  options: 'Options for {{title}}',
  empty: {
    title: 'Your paperwork, in one place',
    hint: 'Keep prescriptions, doctor’s letters and certificates here. They stay on your phone.',
  },
  sections: {
    prescription: 'Prescriptions',
    doctor_letter: 'Doctor’s letters',
    certificate: 'Certificates',
    photo: 'Photos',
    other: 'Other',
  },
  types: { pdf: 'PDF', image: 'Image' },
  sources: { camera: 'Camera', library: 'Gallery', files: 'Files' },
  allowance: {
    within: { title: '{{count}} of {{max}} free documents used', hint: 'Premium has room for more.' },
    exceeded: {
      title: 'All {{count}} documents stay available',
      hint: 'The free version holds {{max}}. Adding more needs Premium.',
    },
  },
  editor: {
    editTitle: 'Edit document',
    title: 'Title',
    defaultTitle: 'Document',
    category: 'Category',
    date: 'Date on the document',
    fileRequired: 'Take a photo or choose a file first.',
    removeFile: 'Remove file',
    saved: 'Document saved',
  },
  deletion: {
    title: 'Delete this document?',
    message: '“{{title}}” and its file will be removed from Semestra. This cannot be undone.',
    done: 'Document deleted',
  },
  tracking: {
    title: 'Track this prescription?',
    message: 'Semestra counts your drainage sessions and tells you when a follow-up prescription is due.',
    confirm: 'Track prescription',
  },
  pdf: {
    open: 'Open PDF',
    hint: 'It opens in your phone’s PDF viewer.',
    noViewer: {
      title: 'No app for PDFs',
      message: 'Install a PDF viewer to read this document, or share it to open it somewhere else.',
    },
    failed: {
      title: 'This PDF could not be opened',
      message: 'It is still stored. You can share it to open it in another app.',
    },
  },
  missing: {
    label: 'File missing',
    title: 'The file is missing',
    hint: 'It is not on this phone, perhaps after a phone change. You can attach it again.',
    attach: 'Attach file again',
    attached: 'File attached',
  },
  problems: {
    cancelled: { title: 'Nothing selected', message: 'Choose again when you are ready.' },
    cameraDenied: {
      title: 'Camera access is off',
      message: 'Allow it in your phone’s settings, or choose from your gallery.',
    },
    libraryDenied: {
      title: 'Photo access is off',
      message: 'Allow it in your phone’s settings, or use the camera.',
    },
    noCamera: { title: 'No camera available', message: 'Choose a picture from your gallery instead.' },
    unsupportedType: {
      title: 'This file type is not supported',
      message: 'Choose a JPEG, PNG or HEIC image. A document can also be a PDF.',
    },
    undecodableImage: { title: 'This image cannot be read', message: 'It may be damaged. Choose another one.' },
    fileTooLarge: {
      title: 'This file is too large',
      message: 'A file can be up to {{maxFileSize}}. Choose a smaller one, or photograph the page.',
    },
    tooManyBytes: {
      title: 'No room for this file',
      message: 'Documents and photos can take up {{maxTotalSize}} together. Delete some that you no longer need.',
    },
    tooManyFiles: {
      title: 'No room for this file',
      message: 'The diary holds up to {{maxFileCount}} documents and photos. Delete some that you no longer need.',
    },
    freeLimit: {
      title: 'No room for this file',
      message: 'The free version holds {{maxFreeCount}} documents. Adding more needs Premium.',
    },
    storageFull: { title: 'Your phone’s storage is full', message: 'Free up some space and try again.' },
    failed: { title: 'That did not work', message: 'The file could not be read. Nothing was changed. Try again.' },
  },
};
