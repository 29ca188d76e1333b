import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';

const PUBLIC_DIRECTORY = path.join(import.meta.dirname, '../../public');
const FONT_DIRECTORY = path.dirname(
  fileURLToPath(import.meta.resolve('@fontsource-variable/inter')),
);

export function createAssetRouter() {
  const router = express.Router();
  router.use('/inter', express.static(FONT_DIRECTORY, { maxAge: '7d' }));
  router.use(express.static(PUBLIC_DIRECTORY));
  return router;
}
