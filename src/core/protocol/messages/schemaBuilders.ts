import * as z from 'zod';

export const portSchema = z.int().min(1).max(0xffff);

/** Matches lowercase hex of `byteLength` bytes. */
export function createHexSchema(byteLength: number): z.ZodString {
  return z.string().regex(new RegExp(`^[0-9a-f]{${byteLength * 2}}$`));
}

type MessageSchema = z.ZodObject<{ type: z.ZodLiteral<string> }>;

/** Matches one of `schemas`. A message of any other type yields null, so that a newer version can add types. */
export function createMessageUnion<const Schemas extends readonly [MessageSchema, ...MessageSchema[]]>(
  schemas: Schemas,
): z.ZodType<z.output<Schemas[number]> | null> {
  const knownTypes = schemas.map((schema) => schema.shape.type.value);
  const unknownMessageSchema = z.object({ type: z.string().refine((type) => !knownTypes.includes(type)) });
  return z.union([z.discriminatedUnion('type', schemas), unknownMessageSchema.transform(() => null)]);
}
