export const media = {
  pointPhoto: 'Photo of {{code}}',
  enlargeHint: 'Opens it full screen',
  notDownloaded: 'Not on this phone yet. It loads when you’re back online.',
  loadFailed: 'Couldn’t load this image.',
  takePhoto: 'Take photo',
  chooseFromGallery: 'Choose from gallery',
  replace: 'Replace',
  keepCurrent: 'Keep the current image',
  uploading: 'Uploading… {{percent}}%',
  processing: 'Preparing the image…',
  cancelUpload: 'Cancel upload',
  uploadFailed: 'Not uploaded',
  retryUpload: 'Retry upload',
  discard: 'Discard',
  tooLarge: 'This image is {{size}} MB. The limit is {{limit}} MB.',
  pendingReason: 'The image has not been uploaded yet.',
  openSettings: 'Open settings',
  pickFailures: {
    camera_denied: {
      title: 'Camera access is off',
      message:
        'Choose a photo from your gallery, or allow the camera in Settings.',
    },
    camera_unavailable: {
      title: 'The camera is not available',
      message: 'Choose a photo from your gallery instead.',
    },
    unreadable: {
      title: 'Couldn’t open that image',
      message:
        'If it is stored in the cloud, download it first. Or choose another.',
    },
  },
} as const;
