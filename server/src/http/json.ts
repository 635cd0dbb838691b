import {LIMITS} from '@coffee/domain';
import type {FastifyInstance} from 'fastify';
import {Refusal} from '../errors';

export const BODY_LIMITS = {
  bytes: 4 * 1024 * 1024,
  /** For routes that anyone may call. */
  publicBytes: 16 * 1024,
  depth: 16,
  listEntries: LIMITS.countLines,
  /** Lists, objects and their entries, over the whole body. */
  values: 250_000,
};

const tooLarge = (what: string): Refusal =>
  new Refusal('too_large', `The body has ${what}.`);

/** Refuses text that is small to send but slow to parse and check. */
function checkShape(text: string): void {
  const {depth, listEntries, values} = BODY_LIMITS;
  const commas: number[] = [];
  let count = 0;
  for (let i = 0; i < text.length; i++) {
    const char = text[i];
    if (char === '"') {
      while (++i < text.length && text[i] !== '"') if (text[i] === '\\') i++;
    } else if (char === '[' || char === '{') {
      count++;
      if (commas.push(0) > depth)
        throw tooLarge(`more than ${depth} levels of nesting`);
    } else if (char === ']' || char === '}') {
      commas.pop();
    } else if (char === ',') {
      count++;
      const before = (commas.pop() ?? 0) + 1;
      if (before >= listEntries)
        throw tooLarge(`a list of more than ${listEntries} entries`);
      commas.push(before);
    }
    if (count > values) throw tooLarge(`more than ${values} values`);
  }
}

export function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => {
      // Many clients name the type on a DELETE that has no body.
      if (!text) return done(null);
      try {
        checkShape(text);
      } catch (error) {
        return done(error as Refusal);
      }
      return parse(request, text, done);
    },
  );
}
