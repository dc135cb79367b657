import { changePhone, requestPhoneCode } from './changePhone.js';
import endSession from './endSession.js';
import forgetLapsed from './forgetLapsed.js';
import getProfile from './getProfile.js';
import listAccesses from './listAccesses.js';
import listDependants from './listDependants.js';
import publicPages from './publicPages.js';
import { recoveryRoutes } from './recovery.js';
import refreshSession from './refreshSession.js';
import requestCode from './requestCode.js';
import saveChoices from './saveChoices.js';
import { addDependant, updateDependant } from './saveDependant.js';
import saveProfile from './saveProfile.js';
import signIn from './signIn.js';
import signOutOthers from './signOutOthers.js';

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
    requestPhoneCode,
    changePhone,
    signOutOthers,
    listAccesses,
    ...recoveryRoutes,
    ...publicPages,
  ],
  jobs: [forgetLapsed],
};
