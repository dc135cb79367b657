import { send } from './http';
import { withAccessToken } from './tokens';

function clientOver(request) {
  const withBody =
    method =>
    (url, data = {}, options) =>
      request({ method, url, data, ...options });
  return {
    get: (url, params, options) => request({ url, params, ...options }),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: url => request({ method: 'DELETE', url }),
  };
}

/** Calls as the signed-in patient. Each gives the answer's body or throws an ApiError. */
export const api = clientOver(request => withAccessToken(token => send({ ...request, token })));

export const publicApi = clientOver(send);
