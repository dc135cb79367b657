export default {
  hello: 'Hello',
  welcome: 'Welcome',
  empty: {
    first: 'No appointments yet',
    again: 'No upcoming appointments',
    hint: 'See a doctor by video or chat, without travelling.',
  },
  next: {
    title: 'Next appointment',
    now: 'Now',
    underWay: 'In progress',
    for: 'For {{name}}',
    Appointment: 'See the appointment',
    DeviceCheck: 'Test camera and mic',
    Thread: 'Open chat',
  },
  hold: { left: 'Slot held for {{timer}}', finish: 'Finish booking' },
  reminder: {
    title: 'Appointment reminder · {{when}}',
    off: 'Tap to turn notifications on.',
  },
  unread_one: '{{count}} unread message',
  unread_other: '{{count}} unread messages',
  latestPrescription: 'Latest prescription',
  specialties: {
    title: 'Specialties',
    general: 'General',
    children: 'Paediatrics',
    women: 'Gynaecology',
  },
  lock: {
    title: 'Do you share this phone?',
    why: 'A 4-digit PIN keeps your record to yourself.',
    accept: 'Choose a PIN',
    decline: 'No thanks',
  },
};
