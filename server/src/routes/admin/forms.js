import express from 'express';
import multer from 'multer';
import { verifyCsrfToken } from '../../pages/csrf.js';
import { IMPORT_LIMITS } from '../../services/catalog/parsing/limits.js';

const parseMultipart = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: IMPORT_LIMITS.fileBytes, files: 1, fields: 20 },
}).single('file');

/** An oversized file sets `request.isFileTooLarge`, so that its form can show the limit. */
function parseUpload(request, response, next) {
  parseMultipart(request, response, (error) => {
    request.isFileTooLarge = error?.code === 'LIMIT_FILE_SIZE';
    if (!error || request.isFileTooLarge) return next();
    next(Object.assign(error, { status: 400 }));
  });
}

/** Parses a URL-encoded or multipart form of a signed-in admin, and verifies its CSRF token. */
export const parseAdminForm = [
  express.urlencoded({ limit: '2mb', parameterLimit: 10_000 }),
  parseUpload,
  verifyCsrfToken,
];
