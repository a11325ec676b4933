// Stand-ins for the native modules behind scanning and attachments.
jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystem'));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  isKnownType: ({ value }) => ({ UTType: `public.${value}`, mimeType: null }),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => {
  const device = { hasTorch: true };
  const granted = { hasPermission: true, requestPermission: async () => true };
  return {
    Camera: Object.assign(() => null, {
      requestCameraPermission: jest.fn(async () => 'granted'),
    }),
    useCameraDevice: () => device,
    useCameraPermission: jest.fn(() => granted),
    useCodeScanner: scanner => scanner,
  };
});
