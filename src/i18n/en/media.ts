export const media = {
  image: 'Photo',
  unavailable: 'Photo unavailable',
  add: { photo: 'Add a photo', cover: 'Add a cover image', logo: 'Add a logo' },
  remove: { photo: 'Remove photo', cover: 'Remove cover image', logo: 'Remove logo' },
  change: 'Change',
  uploading: 'Uploading…',
  uploadIncomplete: 'This image hasn’t uploaded yet. Save again once it has.',
  refusals: {
    image_too_large: 'This image is over 700 KB even after resizing. Choose another one.',
    unsupported_image: 'We couldn’t open this file. Choose a photo, such as a JPEG or PNG.',
    image_not_found: 'This image is no longer available. Add it again.',
    image_not_allowed: 'You can’t use this image here.',
  },
};
