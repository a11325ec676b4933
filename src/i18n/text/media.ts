import type { MediaRefusal } from '@models/media/codes';
import type { Wording } from '../wording';

export const mediaText = {
  title: 'Attachments',
  one: 'Attachment',
  add: 'Add a file',
  addToForm: 'Add a photo or file',
  limits:
    'Photos, PDF and office files up to 25 MB. Videos up to 60 s and 100 MB.',
  none: 'No files yet',
  firstFile:
    'Add a photo of the fault or the repair, a short video or a document. It works with no signal too.',
  noneBody: 'Nobody has attached a photo, video or document here.',
  onOrder: 'On this order',
  fromRequest: 'From the request',
  partial: 'Files that others added may be missing until you are back online.',
  attached_one: 'File attached',
  attached: '{{count}} files attached',
  notAttached: '{{name}} was not attached',
  position: '{{index}} of {{count}}',
  previous: 'Previous file',
  next: 'Next file',
  leaveOut: 'Remove {{name}}',
  taken: { photo: 'Photo {{when}}', video: 'Video {{when}}' },
  sources: {
    photo: 'Take a photo',
    video: 'Record a video',
    gallery: 'Choose from the gallery',
    file: 'Choose a file',
  },
  sizes: { kilobytes: '{{size}} KB', megabytes: '{{size}} MB' },
  seconds: '{{seconds}} s',
  states: {
    waiting: 'Waiting',
    uploading: 'Uploading',
    failed: 'Not synced',
    elsewhere: 'Not uploaded yet',
  },
  failure: 'The upload did not finish. The file is safe on this device.',
  failure_noStore:
    'No file storage is set up for this app, so the file stays on this device.',
  handOver: { open: 'Open', download: 'Download' },
  notHandedOver: {
    open: 'This file could not be opened. Check your connection, and that an app on this phone reads it.',
    download: 'This file could not be downloaded. Check your connection.',
  },
  noPreview: {
    open: 'Open it to see it in another app.',
    download: 'Download it to see it in another app.',
  },
  away: {
    title: 'Not uploaded yet',
    body: 'It has not arrived from the device that {{name}} attached it on.',
  },
  broken: {
    title: 'This file cannot be shown here',
    body: 'It may not have loaded, or its format needs another app.',
  },
  remove: {
    title: 'Remove {{name}}?',
    body: 'It is deleted for everyone, and cannot be brought back.',
    done: 'File removed',
  },
  unsent: {
    title: 'Files to upload',
    discardTitle: 'Discard {{name}}?',
    discardBody:
      'It has not been uploaded. Discarding deletes the app’s only copy.',
  },
  commands: {
    'order.attach': 'Attach a file',
    'request.attach': 'Attach a file',
    'asset.attach': 'Attach a file',
    'order.detach': 'Remove a file',
    'request.detach': 'Remove a file',
    'asset.detach': 'Remove a file',
  },
  refusals: {
    wrongType:
      '“{{name}}” cannot be attached. Use a photo, a video, a PDF or an office file.',
    empty: '“{{name}}” is empty.',
    tooBig: '“{{name}}” is larger than {{limit}} MB.',
    tooLong: '“{{name}}” is longer than {{limit}} seconds.',
    unknownLength:
      'The length of “{{name}}” cannot be read. Save it as an MP4 and try again.',
    workEnded: 'The work on this request has ended.',
    notYours: 'Only whoever attached this file, or a planner, can remove it.',
    notKept:
      '“{{name}}” could not be copied to this device. Free some space and try again.',
    cameraDenied: 'Camera access is off. Allow it in the phone’s settings.',
    noCamera: 'This device has no camera.',
    notPicked: 'The file could not be read. Try again.',
  } satisfies Wording<MediaRefusal>,
};
