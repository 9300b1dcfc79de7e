export const ui = {
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  required: 'This cannot be empty.',
  loading: 'Loading',
  errorTitle: 'Something went wrong',
};
