export const scanText = {
  title: 'Scan',
  close: 'Close the scanner',
  aim: 'Point the camera at a QR label',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  openSettings: 'Open settings',
  tryAgain: 'Try again',
  tag: 'Tag',
  tagPlaceholder: 'Or type it, like P-101',
  stickerPlaceholder: 'Or type what it holds',
  find: 'Find',
  use: 'Use',
  scanned: 'Scanned {{name}}',
  camera: {
    denied: {
      title: 'Camera access is off',
      body: 'Open settings and allow the camera, or type the tag below.',
      body_browser:
        'Open this site’s settings from the address bar and allow the camera, or type the tag below.',
    },
    absent: {
      title: 'No camera found',
      body: 'Type the tag that is printed on the label.',
    },
    failed: {
      title: 'The camera did not start',
      body: 'Another app may be using it. Try again, or type the tag below.',
    },
  },
  misses: {
    unknown: {
      title: 'Code not registered',
      text: 'No asset or location here has this label.',
      text_stale:
        'If the label is new, it will work once this device has synced.',
    },
    loading: {
      title: 'Looking it up',
      text: 'The equipment list is still loading.',
    },
    archived: {
      title: '{{name}} is archived',
      text: 'This location is no longer in use.',
    },
    barred: {
      title: 'This is {{name}}',
      text: 'Your profile has nothing to open for it.',
    },
  },
};
