/** Reads the /extract reply of an older or a newer server as this version's `Extraction`. */
import { z } from 'zod';

import { zExtraction } from './generated/zod.gen';

const objectSchema = z.record(z.string(), z.unknown());
/** The keys that a server of any version sends. */
const envelopeSchema = z.looseObject({
  kind: z.string(),
  fields: objectSchema,
  recognizedText: z.string(),
  uncertainFields: z.array(z.string()),
});

type Envelope = z.infer<typeof envelopeSchema>;

/**
 * Fills in the missing keys of `value`, and removes its unknown keys, its unknown enum values and
 * whatever exceeds a length limit. Any other mismatch with `schema` is left for validation.
 */
function conformValue(schema: z.core.$ZodType, value: unknown): unknown {
  if (schema instanceof z.ZodNullable) return conformValue(schema.unwrap(), value) ?? null;
  if (schema instanceof z.ZodDefault) return conformValue(schema.unwrap(), value);
  if (schema instanceof z.ZodEnum) return schema.safeParse(value).data;
  if (schema instanceof z.ZodRecord) return value ?? {};
  if (schema instanceof z.ZodArray) return conformArray(schema, value ?? []);
  if (schema instanceof z.ZodObject) return conformObject(schema, value);
  if (schema instanceof z.ZodString && typeof value === 'string') {
    return value.slice(0, schema.maxLength ?? undefined);
  }
  return value;
}

function conformArray(schema: z.ZodArray, value: unknown): unknown {
  if (!Array.isArray(value)) return value;
  return value
    .map((entry) => conformValue(schema.element, entry))
    .filter((entry) => z.safeParse(schema.element, entry).success)
    .slice(0, z.toJSONSchema(schema).maxItems);
}

function conformObject(schema: z.ZodObject, value: unknown): unknown {
  const properties = objectSchema.safeParse(value).data;
  if (!properties) return value;
  return Object.fromEntries(
    Object.entries(schema.shape).map(([key, propertySchema]) => [
      key,
      conformValue(propertySchema, properties[key]),
    ]),
  );
}

/** Leaves out the actions, regions and alternatives, which refer to the fields of `reply`. */
function convertToDocument(reply: Envelope): Envelope {
  return {
    ...reply,
    kind: 'document',
    fields: { title: z.string().safeParse(reply.fields.title).data, body: reply.recognizedText },
    suggestedActions: [],
    uncertainFields: [],
    fieldRegions: {},
    alternatives: {},
  };
}

/** An unknown enum value is replaced by its field's default, which is a guess. */
function listDefaultedFields(fieldsSchema: z.ZodObject, fields: Envelope['fields']): string[] {
  return Object.entries(fieldsSchema.shape)
    .filter(
      ([key, schema]) => schema instanceof z.ZodDefault && !schema.safeParse(fields[key]).success,
    )
    .map(([key]) => key);
}

function conformReply(envelope: Envelope): unknown {
  const schema = zExtraction.options.find(
    ({ shape }) => shape.kind.safeParse(envelope.kind).success,
  );
  if (!schema) return conformReply(convertToDocument(envelope));
  const defaultedFields = listDefaultedFields(schema.shape.fields, envelope.fields);
  const uncertainFields = [...new Set([...envelope.uncertainFields, ...defaultedFields])];
  return conformValue(schema, { ...envelope, uncertainFields });
}

export const extractionReplySchema = envelopeSchema.transform(conformReply).pipe(zExtraction);
