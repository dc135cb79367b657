export default {
  title: 'Please update Nogoya',
  why: 'This version is too old to consult a doctor.',
  nothingLost: 'This version is too old. You will keep your appointments and your record.',
  action: 'Update',
  prescriptions: 'My prescriptions',
  prescriptionsDetail: 'Readable without updating',
};
