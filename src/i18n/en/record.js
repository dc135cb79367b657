import { RECORD_WORDS } from '@nogoya/rules';

const { types, me, advice } = RECORD_WORDS.en;

export default {
  title: 'Record',
  upload: 'Upload document',
  search: 'Search',
  kinds: {
    all: 'All',
    prescription: 'Prescriptions',
    lab: 'Lab results',
    imaging: 'Imaging',
    report: 'Reports',
    photo: 'Photos',
    other: 'Others',
    consultation: 'Consultations',
  },
  types,
  me,
  advice,
  everybody: 'Family',
  myPrescriptions: 'My prescriptions',
  pages_one: 'My health page',
  pages_other: 'Health pages',
  more: 'Show {{count}} more',
  morePhotos: 'Show {{count}} more photos',
  empty: 'Your record is empty',
  emptyHint:
    'Your consultations and prescriptions will be filed here. Add your lab results and X-rays too.',
  nothingFound: 'Nothing found',
  showAll: 'Show everything',
  pending: {
    sending: 'Uploading · {{percent}}%',
    queued: 'Waiting for the network · {{percent}}%',
    unfiled: 'For a dependant. It is waiting on this phone.',
    choosePerson: 'Choose who it is for',
    cancel: 'Cancel the upload',
    pages_one: 'One page not sent',
    pages_other: '{{count}} pages not sent',
    keepPages: 'Review, then add to the record',
  },
};
