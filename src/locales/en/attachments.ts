export const attachments = {
  open: 'Open {{name}}',
  share: 'Share',
  page: 'Page {{pageNumber}} of {{pageCount}}',
  zoomHint: 'Pinch or double-tap to zoom',
  openElsewhere: 'Open in another app',
  ready: 'Ready to open',
  noPreview: 'This kind of file opens in another app on your phone.',
  previewFailed: 'This file can’t be previewed',
  unreadable: 'It may be damaged. You can try it in another app.',
  passwordProtected: 'It is protected with a password. Open it in another app.',
  shareFailed: 'The file couldn’t be shared. Try again.',
};
