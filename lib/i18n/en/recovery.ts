export const recovery = {
  errorTitle: 'This screen couldn’t be shown',
  errorMessage: 'Nothing has been deleted, and a recording in progress carries on.',
  notFoundTitle: 'This link leads nowhere',
  notFoundMessage: 'It may be incomplete or out of date.',
  writeFailedTitle: 'Your latest changes aren’t saved',
  writeFailedMessage: 'Your phone may be full. Keep Hutline open, free some space and try again.',
  unreadableTitle: 'Some saved data couldn’t be read',
  unreadableMessage: 'It has been set aside, not erased. Everything else is here.',
};
