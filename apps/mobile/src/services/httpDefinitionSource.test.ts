/** @jest-environment node */
import { createServer } from 'node:http';
import { createHttpDefinitionSource, MAX_DEFINITION_BYTES } from './httpDefinitionSource';

const DEFINITION = { char: '火', senses: [{ pinyin: 'huǒ', text: 'fire', examples: ['火车'] }] };
const SHORT_TIMEOUT_MS = 200;
let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return `http://127.0.0.1:${server.address().port}/define`;
}

function stopServer() {
  server.closeAllConnections();
  return new Promise((resolve) => server.close(resolve));
}

async function fetchBody(body) {
  const endpoint = await startServer((_request, response) => response.end(body));
  return createHttpDefinitionSource(endpoint).fetch('火');
}

afterEach(stopServer);

it('returns a valid record', async () => {
  await expect(fetchBody(JSON.stringify(DEFINITION))).resolves.toEqual(DEFINITION);
});

it('sends the character percent-encoded, beside the endpoint’s own parameters', async () => {
  let requestUrl;
  const endpoint = await startServer((request, response) => {
    requestUrl = request.url;
    response.end(JSON.stringify(DEFINITION));
  });

  await createHttpDefinitionSource(`${endpoint}?key=1`).fetch('火');

  expect(requestUrl).toBe('/define?key=1&char=%E7%81%AB');
});

it('rejects when the server never answers', async () => {
  const endpoint = await startServer(() => {});

  await expect(createHttpDefinitionSource(endpoint, SHORT_TIMEOUT_MS).fetch('火')).rejects.toMatchObject({
    code: 'ERR_CANCELED',
  });
});

it('rejects when the body trickles in past the timeout', async () => {
  const endpoint = await startServer((_request, response) => {
    const timer = setInterval(() => response.write(' '), 20);
    response.on('close', () => clearInterval(timer));
  });

  await expect(createHttpDefinitionSource(endpoint, SHORT_TIMEOUT_MS).fetch('火')).rejects.toMatchObject({
    code: 'ERR_CANCELED',
  });
});

it('rejects when the connection is refused', async () => {
  const endpoint = await startServer(() => {});
  await stopServer();

  await expect(createHttpDefinitionSource(endpoint).fetch('火')).rejects.toMatchObject({
    code: 'ECONNREFUSED',
  });
});

it('rejects an HTTP error', async () => {
  const endpoint = await startServer((_request, response) =>
    response.writeHead(503).end(JSON.stringify(DEFINITION)),
  );

  await expect(createHttpDefinitionSource(endpoint).fetch('火')).rejects.toMatchObject({ status: 503 });
});

it.each([
  ['is not JSON', '<html>Sign in to this network</html>', /JSON/],
  ['has no senses', JSON.stringify({ char: '火', senses: [] }), /senses/],
  ['has a blank sense', JSON.stringify({ char: '火', senses: [{ text: ' ' }] }), /text/],
  ['is for another character', JSON.stringify({ ...DEFINITION, char: '水' }), /differs/],
  ['is over the size limit', JSON.stringify(DEFINITION).padEnd(MAX_DEFINITION_BYTES + 1), /canceled|exceeds/],
])('rejects a body that %s', async (_description, body, expectedMessage) => {
  await expect(fetchBody(body)).rejects.toThrow(expectedMessage);
});
