import forgetOld from './forgetOld.js';
import listNotices from './listNotices.js';
import { pushDue } from './pushDue.js';
import registerPushToken from './registerPushToken.js';
import reportOpened from './reportOpened.js';
import reportShown from './reportShown.js';
import { emailFallback, smsFallback } from './sendFallbacks.js';
import smsRefused from './smsRefused.js';

export default {
  routes: [listNotices, reportShown, reportOpened, registerPushToken, smsRefused],
  jobs: [pushDue, smsFallback, emailFallback, forgetOld],
};
