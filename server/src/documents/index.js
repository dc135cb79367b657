import multipart from '@fastify/multipart';
import deleteDocument from './deleteDocument.js';
import drawPreviews from './drawPreviews.js';
import editDocument from './editDocument.js';
import { removeUnusedFiles } from './files.js';
import getDocument from './getDocument.js';
import getThumbnail from './getThumbnail.js';
import { followLink, makeLink } from './links.js';
import listDocuments from './listDocuments.js';
import postDocument from './postDocument.js';
import finishUpload from './uploads/finishUpload.js';
import { forgetLapsedUploads } from './uploads/store.js';
import { TUS_CONTENT_TYPE } from './uploads/tusOpenApi.js';
import tusRoutes from './uploads/tusRoutes.js';

export default {
  routes: [
    listDocuments,
    postDocument,
    getDocument,
    editDocument,
    deleteDocument,
    getThumbnail,
    makeLink,
    followLink,
    ...tusRoutes,
    finishUpload,
  ],
  jobs: [removeUnusedFiles, forgetLapsedUploads, drawPreviews],

  async plugin(app) {
    await app.register(multipart);
    // The route reads this body itself, as it arrives.
    app.addContentTypeParser(TUS_CONTENT_TYPE, (request, body, done) => done(null));
  },
};
