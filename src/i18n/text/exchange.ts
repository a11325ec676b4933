export const exchangeText = {
  file: {
    downloaded: 'Downloaded {{name}}',
    failed: 'The file could not be made. Try again.',
  },
};
