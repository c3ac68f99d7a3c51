import type { Definition, DefinitionSource } from '../../src/services/appServices';
import { DEFINITION_TIMEOUT_MS } from '../../src/services/httpDefinitionSource';

const SLOW_REPLY_MS = 4000;

function createRecord(char: string): Definition {
  return {
    char,
    senses: [
      { text: `A sample sense of ${char}, from the development stand-in.`, examples: [] },
      { text: '开发环境的示例释义。', examples: ['示例一', '示例二'] },
    ],
  };
}

function waitFor(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

const OUTCOMES: Record<string, DefinitionSource['fetch']> = {
  ok: async (char) => createRecord(char),
  slow: (char) => waitFor(SLOW_REPLY_MS).then(() => createRecord(char)),
  timeout: async () => {
    await waitFor(DEFINITION_TIMEOUT_MS);
    throw new Error(`No reply within ${DEFINITION_TIMEOUT_MS} ms`);
  },
  networkError: () => Promise.reject(new Error('Network Error')),
  httpError: () => Promise.reject(new Error('Request failed with status code 503')),
};

export function createFakeDefinitionSource(outcome: string): DefinitionSource {
  if (!(outcome in OUTCOMES)) throw new Error(`outcome ${outcome} is not one of: ${Object.keys(OUTCOMES)}`);
  return { fetch: OUTCOMES[outcome] };
}
