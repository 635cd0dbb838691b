import {z} from 'zod';

/** The names of the fields that a schema allows at a path, such as `['lines', '0']`. */
export function fieldsIn(
  schema: z.core.$ZodType | undefined,
  path: readonly string[] = [],
): string[] {
  const [step, ...rest] = path;
  if (schema instanceof z.ZodArray) return fieldsIn(schema.element, rest);
  if (schema instanceof z.ZodPipe) return fieldsIn(schema.in, path);
  if (schema instanceof z.ZodObject) {
    return step === undefined
      ? Object.keys(schema.shape)
      : fieldsIn(schema.shape[step], rest);
  }
  // Optional, nullable and the like wrap the schema that has the fields.
  const inner = (schema as Partial<z.ZodOptional> | undefined)?.unwrap?.();
  return inner ? fieldsIn(inner, path) : [];
}
