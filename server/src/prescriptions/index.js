import getPrescription from './getPrescription.js';
import issuePrescription from './issuePrescription.js';
import listPrescriptions from './listPrescriptions.js';
import { revokeAsDoctor, revokeAsStaff } from './revokePrescription.js';
import { verifyRoutes } from './verify.js';

export default {
  routes: [
    listPrescriptions,
    getPrescription,
    issuePrescription,
    revokeAsDoctor,
    revokeAsStaff,
    ...verifyRoutes,
  ],
  plugin(app) {
    // The pharmacist's page posts a plain form.
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (request, body) => Object.fromEntries(new URLSearchParams(body)),
    );
  },
};
