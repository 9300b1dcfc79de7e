export const ui = {
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  required: 'This cannot be empty.',
  loading: 'Loading',
  errorTitle: 'Something went wrong',
  offline: 'You are offline. Everything saved on this phone still works.',
  showMore: 'Show {{count}} more',
  discardTitle: 'Discard what you typed?',
  discardMessage: 'It has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};
