import { requestCodeSchema } from '@foldline/contract';
import express from 'express';
import { signInByMail } from '../../test/server/TestUser';
import { SAMPLE_DESIGNS } from '../samples';
import type { Mailbox } from './Mailbox';
import { PHOTO_DIRECTORY } from './paths';

const DEFAULT_CAMERA_PHOTO = 'the-saucers-of-planet-vesper.jpg';

/** The workbench's own endpoints, mounted at /dev. */
export function createDevRoutes(apiUrl: string, mailbox: Mailbox) {
  const app = express();
  app.use('/photos', express.static(PHOTO_DIRECTORY));
  app.get('/camera.jpg', (_request, response) =>
    response.sendFile(DEFAULT_CAMERA_PHOTO, { root: PHOTO_DIRECTORY }),
  );
  app.get('/samples', (_request, response) => response.json(SAMPLE_DESIGNS));
  app.get('/mail', (_request, response) =>
    response.json(mailbox.messages.slice(-3).reverse()),
  );
  app.post('/session', express.json(), async (request, response) => {
    const { email } = requestCodeSchema.parse(request.body);
    response.json((await signInByMail(apiUrl, mailbox, email)).session);
  });
  return app;
}
