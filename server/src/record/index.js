import { deleteAccountAsStaff, deleteOwnAccount, forgetPartingContacts } from './deleteAccount.js';
import exportRecord from './export/exportRecord.js';
import listEntries from './listEntries.js';
import removeDependant from './removeDependant.js';

export default {
  routes: [listEntries, exportRecord, removeDependant, deleteOwnAccount, deleteAccountAsStaff],
  jobs: [forgetPartingContacts],
};
