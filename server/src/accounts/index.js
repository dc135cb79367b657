import { changePhone, requestPhoneCode } from './changePhone.js';
import { credentialsEnding } from './credentials.js';
import endSession from './endSession.js';
import forgetLapsed from './forgetLapsed.js';
import getCredential from './getCredential.js';
import getProfile from './getProfile.js';
import listAccesses from './listAccesses.js';
import listDependants from './listDependants.js';
import { resetForgottenPins } from './pin/reset.js';
import pinRoutes from './pin/routes.js';
import publicPages from './publicPages.js';
import { recoveryRoutes } from './recovery.js';
import refreshSession from './refreshSession.js';
import requestCode from './requestCode.js';
import { addDependant, editDependant, replaceDependant } from './saveDependant.js';
import { editProfile, saveProfile } from './saveProfile.js';
import { askResetAtSignIn, signIn } from './signIn.js';
import signOutOthers from './signOutOthers.js';

export default {
  routes: [
    requestCode,
    signIn,
    askResetAtSignIn,
    refreshSession,
    endSession,
    getProfile,
    saveProfile,
    editProfile,
    ...pinRoutes,
    listDependants,
    addDependant,
    editDependant,
    replaceDependant,
    requestPhoneCode,
    changePhone,
    signOutOthers,
    listAccesses,
    getCredential,
    ...recoveryRoutes,
    ...publicPages,
  ],
  jobs: [forgetLapsed, resetForgottenPins],
  gauges: [credentialsEnding],
};
