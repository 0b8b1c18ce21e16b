export const photos = {
  title: 'Photos',
  sources: {
    camera: 'Camera',
    library: 'Library',
  },
  cameraDenied:
    'Mizan isn’t allowed to use the camera. Allow it in your phone’s settings, or choose from the library.',
  openSettings: 'Open settings',
  removePhoto: 'Remove photo {{number}}',
  recovered: 'Mizan restarted while you were adding a photo. The photo was kept.',
  attachRecovered: 'Attach it here',
  tile: {
    uploaded: 'Photo {{number}}',
    local: 'Photo {{number}}, waiting to upload',
    failed: 'Photo {{number}}, not uploaded',
  },
  localHint: 'Photos with a clock are kept on this phone and upload automatically.',
  failedTitle: 'Photo {{number}} wasn’t uploaded',
  remove: 'Remove',
  viewer: {
    position: '{{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    loadFailed: 'Couldn’t load this photo',
    loadFailedHint: 'Uploaded photos need a connection.',
  },
} as const;
