import appointments from '@screens/appointments';
import auth from '@screens/auth';
import booking from '@screens/booking';
import call from '@screens/call';
import chat from '@screens/chat';
import doctors from '@screens/doctors';
import documents from '@screens/documents';
import prescriptions from '@screens/prescriptions';
import profile, { settingUp } from '@screens/profile';
import record from '@screens/record';
import reminders from '@screens/reminders';
import update from '@screens/update';
import Tabs from './Tabs';

/** The stack's screens at each stage of a session. Each area lists the props of its own. */
export const SCREEN_GROUPS = {
  outdated: [...update, ...prescriptions],
  signedOut: auth,
  settingUp,
  signedIn: [
    { name: 'Tabs', component: Tabs },
    ...doctors,
    ...booking,
    ...appointments,
    ...call,
    ...chat,
    ...documents,
    ...prescriptions,
    ...reminders,
    ...record,
    ...profile,
  ],
};
