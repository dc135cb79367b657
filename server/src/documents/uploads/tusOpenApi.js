import { contentOf, refusalsWith } from '../../platform/http/openApi.js';
import { oneOf, text, whole } from '../../platform/input/shapes.js';

export const TUS_CONTENT_TYPE = 'application/offset+octet-stream';

const HEADERS = {
  'Tus-Resumable': { schema: oneOf(['1.0.0']), required: true },
  'Upload-Length': { schema: whole, required: true, description: 'The file’s size in bytes' },
  'Upload-Offset': { schema: whole, required: true, description: 'The bytes that the server has' },
  'Upload-Metadata': {
    schema: text,
    description: '`filetype` and its media type in base64. A picture may then be up to 32 MB',
  },
  Location: { schema: text, description: 'The upload’s address' },
};

const describe = ({ takes = [], gives = [], status = 204, refusals = [] }) => ({
  parameters: ['Tus-Resumable', ...takes].map(name => ({ name, in: 'header', ...HEADERS[name] })),
  responses: {
    204: undefined,
    [status]: {
      description: 'Success',
      headers: Object.fromEntries(gives.map(name => [name, HEADERS[name]])),
    },
    ...refusalsWith([400, ...refusals]),
  },
});

export const TUS_OPEN_API = {
  POST: describe({
    takes: ['Upload-Length', 'Upload-Metadata'],
    gives: ['Location'],
    status: 201,
    refusals: [413],
  }),
  HEAD: describe({ gives: ['Upload-Offset', 'Upload-Length'], status: 200 }),
  PATCH: {
    ...describe({ takes: ['Upload-Offset'], gives: ['Upload-Offset'] }),
    requestBody: { required: true, content: contentOf(TUS_CONTENT_TYPE) },
  },
  DELETE: describe({}),
};
