import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');
export const MEDIA_DIRECTORY = path.join(DATA_DIRECTORY, 'media');
export const SAMPLE_DIRECTORY = path.join(DATA_DIRECTORY, 'samples');
export const PHOTO_DIRECTORY = path.join(SAMPLE_DIRECTORY, 'photos');
