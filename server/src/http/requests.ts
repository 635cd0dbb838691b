import type {FastifyRequest} from 'fastify';
import {invalid, Refusal} from '../errors';

export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export interface Upload {
  filename: string;
  bytes: Buffer;
}

/** The one file of a multipart form, of at most `maxBytes`. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
): Promise<Upload> {
  const tooLarge = new Refusal(
    'too_large',
    `The file is larger than ${maxBytes / 1024 / 1024} MB.`,
  );
  const missing = invalid('file', 'Send one file as multipart/form-data');
  try {
    const part = await request.file({limits: {fileSize: maxBytes, parts: 20}});
    if (part) return {filename: part.filename, bytes: await part.toBuffer()};
  } catch (error) {
    const {RequestFileTooLargeError} = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) throw tooLarge;
  }
  throw missing;
}
