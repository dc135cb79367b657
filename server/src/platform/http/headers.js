import helmet from 'helmet';

/** The rest of Helmet's headers govern pages, and would add 500 paid bytes to each JSON answer. */
const FOR_EVERYTHING = {
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

const protectPage = helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } });

/** A route whose `config` has `hasOwnPolicy` gets no page headers. */
export const addHeaders = clock => (request, reply, payload, done) => {
  reply.headers(FOR_EVERYTHING).header('nogoya-time', clock.now().toISOString());
  if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
  const isData = !payload || reply.getHeader('content-type')?.startsWith('application/json');
  if (isData || request.routeOptions.config.hasOwnPolicy) done();
  else protectPage(request.raw, reply.raw, done);
};
