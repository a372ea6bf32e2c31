import {
  imageQuerySchema,
  imageUploadQuerySchema,
  imageUploadSchema,
} from '@foldline/contract';
import { readImage, uploadImage } from '../services/images/images';
import { defineRoute, uploadedFileSchema } from './defineRoute';

export const imageRoutes = [
  defineRoute({
    method: 'post',
    path: '/images',
    summary: 'Upload a JPEG, PNG, WebP or HEIC photo',
    query: imageUploadQuerySchema,
    fileField: 'image',
    body: uploadedFileSchema,
    response: imageUploadSchema,
    errors: [
      'invalid_image',
      'not_found',
      'quota_exceeded',
      'rate_limited',
      'unavailable',
    ],
    handle: ({ context, caller, query, body }) =>
      uploadImage(context, caller, body.bytes, query.imageKey),
  }),
  defineRoute({
    method: 'get',
    path: '/images/:imageKey',
    summary: 'Get a photo or its thumbnail',
    params: imageUploadSchema,
    query: imageQuerySchema,
    response: {
      contentType: 'image/jpeg',
      cacheControl: 'private, max-age=31536000, immutable',
    },
    handle: ({ context, caller, params, query }) =>
      readImage(context, caller, params.imageKey, query.size),
  }),
];
