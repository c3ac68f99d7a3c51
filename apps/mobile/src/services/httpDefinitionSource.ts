import axios from 'axios';
import { z } from 'zod';
import type { DefinitionSource } from './appServices';

export const DEFINITION_TIMEOUT_MS = 8000;
export const MAX_DEFINITION_BYTES = 32_000;
const MAX_SENSE_COUNT = 30;

const bodySchema = z.object({
  char: z.string(),
  senses: z
    .array(
      z.object({
        pinyin: z.string().optional(),
        text: z.string().trim().min(1),
        examples: z.array(z.string()).default([]),
      }),
    )
    .min(1)
    .max(MAX_SENSE_COUNT),
});

/** Requests `GET <endpoint>?char=<character>`. */
export function createHttpDefinitionSource(
  endpoint: string,
  timeoutMs = DEFINITION_TIMEOUT_MS,
): DefinitionSource {
  return {
    async fetch(char) {
      // On iOS, axios's `timeout` restarts whenever data arrives; on any phone, `maxContentLength` is ignored.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const { data } = await axios.get<string>(endpoint, {
          params: { char },
          responseType: 'text',
          signal: controller.signal,
          onDownloadProgress: ({ loaded }) => {
            if (loaded > MAX_DEFINITION_BYTES) controller.abort();
          },
        });
        const byteLength = new TextEncoder().encode(data).length;
        if (byteLength > MAX_DEFINITION_BYTES) {
          throw new RangeError(
            `byteLength ${byteLength} exceeds MAX_DEFINITION_BYTES ${MAX_DEFINITION_BYTES}`,
          );
        }
        const definition = bodySchema.parse(JSON.parse(data));
        if (definition.char !== char)
          throw new Error(`Response char ${definition.char} differs from char ${char}`);
        return definition;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
