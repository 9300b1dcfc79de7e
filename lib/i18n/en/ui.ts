export const ui = {
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  required: 'This can’t be empty.',
  loading: 'Loading',
  errorTitle: 'Something went wrong',
  offline: 'You are offline. Everything saved on this phone still works.',
  showMore: 'Show {{count}} more',
  discardTitle: 'Discard what you typed?',
  discardMessage: 'It hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};
