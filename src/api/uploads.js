import { APP_VERSION_HEADER } from '@nogoya/rules';
import { appVersion } from '@device/details';
import { sendRequest } from '@device/files';
import { checkAnswer } from './ApiError';

/**
 * The calls of a resumable upload (tus 1.0). `withToken(call)` runs a call with an access token.
 * Each takes `{ signal }` last, and throws an ApiError.
 */
export function createUploadCalls({ serverUrl, withToken, getLanguage }) {
  const call = (method, path, { headers, json, ...request }) =>
    withToken(async token => {
      const answer = await sendRequest({
        ...request,
        method,
        url: serverUrl + path,
        text: json && JSON.stringify(json),
        headers: {
          Authorization: `Bearer ${token}`,
          'Accept-Language': getLanguage(),
          [APP_VERSION_HEADER]: appVersion(),
          'Tus-Resumable': '1.0.0',
          ...(json && { 'Content-Type': 'application/json' }),
          ...headers,
        },
      }).catch(() => null);
      return checkAnswer(answer);
    });

  const offsetOf = ({ headers }) => Number(headers['upload-offset']);

  return {
    /** Gives the upload's address. */
    async open({ sizeBytes, mimeType }, options) {
      const headers = {
        'Upload-Length': String(sizeBytes),
        'Upload-Metadata': `filetype ${btoa(mimeType)}`,
      };
      return (await call('POST', '/uploads', { ...options, headers, json: {} })).headers.location;
    },

    askOffset: (address, options) => call('HEAD', address, options).then(offsetOf),

    /** Sends the file at `options.path` as the bytes from `offset` on. */
    send: (address, offset, options) =>
      call('PATCH', address, {
        ...options,
        headers: {
          'Content-Type': 'application/offset+octet-stream',
          'Upload-Offset': String(offset),
        },
      }).then(offsetOf),

    finish: async (address, details, options) =>
      (await call('POST', `${address}/document`, { ...options, json: details })).data,

    giveUp: address => call('DELETE', address, {}),
  };
}
