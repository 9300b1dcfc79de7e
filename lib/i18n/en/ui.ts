export const ui = {
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  required: 'This cannot be empty.',
  loading: 'Loading',
  errorTitle: 'Something went wrong',
  offline: 'You are offline. Everything saved on this phone still works.',
  showMore: 'Show {{count}} more',
};
