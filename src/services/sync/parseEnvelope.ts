import * as z from 'zod/mini';
import { ENVELOPE_VERSION, envelopeSchema, type SyncEnvelope } from '../../types/envelope';

export type EnvelopeDefect = 'corrupt' | 'newerVersion';

const newerEnvelopeSchema = z.object({ version: z.number().check(z.gt(ENVELOPE_VERSION)) });

export function parseEnvelope(
  value: unknown,
): { envelope: SyncEnvelope } | { defect: EnvelopeDefect } {
  const envelope = envelopeSchema.safeParse(value).data;
  if (envelope) return { envelope };
  return { defect: newerEnvelopeSchema.safeParse(value).success ? 'newerVersion' : 'corrupt' };
}
