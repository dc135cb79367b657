import { deleteAccountAsStaff, deleteOwnAccount, forgetPartingContacts } from './deleteAccount.js';
import exportRecord from './export/exportRecord.js';
import findGone from './findGone.js';
import getFamily from './getFamily.js';
import listEntries from './listEntries.js';
import removeDependant from './removeDependant.js';

export default {
  routes: [
    getFamily,
    listEntries,
    findGone,
    exportRecord,
    removeDependant,
    deleteOwnAccount,
    deleteAccountAsStaff,
  ],
  jobs: [forgetPartingContacts],
};
