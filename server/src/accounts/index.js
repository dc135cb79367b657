import endSession from './endSession.js';
import forgetLapsed from './forgetLapsed.js';
import getProfile from './getProfile.js';
import refreshSession from './refreshSession.js';
import requestCode from './requestCode.js';
import listDependants from './listDependants.js';
import { addDependant, updateDependant } from './saveDependant.js';
import saveChoices from './saveChoices.js';
import saveProfile from './saveProfile.js';
import signIn from './signIn.js';

export default {
  routes: [
    requestCode,
    signIn,
    refreshSession,
    endSession,
    getProfile,
    saveProfile,
    saveChoices,
    listDependants,
    addDependant,
    updateDependant,
  ],
  jobs: [forgetLapsed],
};
