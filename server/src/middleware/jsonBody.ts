import { createLimitError, LIMITS } from '@nowlane/core';
import express, { type RequestHandler } from 'express';

/** Parses a JSON body; a larger body than `limit` allows gets a 413 that names the limit. */
export function createJsonParser(limit: 'bytesPerPush' | 'bytesPerFile'): RequestHandler {
  const parseJson = express.json({ limit: LIMITS[limit] });
  return (request, response, next) => {
    parseJson(request, response, (error?: { type?: string }) => {
      next(error?.type === 'entity.too.large' ? createLimitError(limit, 413) : error);
    });
  };
}
