export default {
  unsafePhone:
    'This phone cannot protect your data. You will have to sign in each time you open Nogoya.',
  welcome: {
    promise: 'A licensed doctor, wherever you are in Côte\u00a0d’Ivoire',
    consult: 'Video that is never recorded, or chat',
    prescription: 'Prescriptions you can read offline',
    emergency: 'Emergency? Call 185 (SAMU).',
    disclaimer: 'Nogoya does not replace an in-person visit.',
    cutOff: 'Your session has ended. Sign in again to continue.',
  },
  sendCode: 'Send me the code',
  offline: 'Signing in needs a network.',
  phone: {
    start: 'Continue with my number',
    instead: 'Use my number instead',
    title: 'What is your number?',
    why: 'We will send you a 6-digit code by SMS. There is no password to remember.',
    sentTo: 'Sent by SMS to {{to}}. It is valid for 10 minutes.',
    change: 'Change the number',
  },
  email: {
    start: 'Continue with my e-mail',
    instead: 'Use my e-mail instead',
    title: 'What is your e-mail?',
    why: 'We will send you a 6-digit code by e-mail. There is no password to remember.',
    sentTo: 'Sent to {{to}}. It is valid for 10 minutes.',
    change: 'Change the address',
    label: 'E-mail address',
    example: 'name@example.ci',
  },
  code: {
    title: 'Enter your code',
    label: '6-digit code',
    submit: 'Confirm',
    resend: 'Send the code again',
    resendIn: 'Send the code again in {{timer}}',
    resent: 'Code sent again',
    secret: 'Nobody will ever ask you for this code.',
  },
  birthDate: {
    title: 'Is this you?',
    why: 'A phone can change hands. Your date of birth protects your record.',
    submit: 'Open my record',
    newCode: 'Ask for a new code',
    notMine:
      'Never used Nogoya? This number may have belonged to somebody else. Support can free it.',
  },
  pin: {
    why: 'These are the 4 digits that you chose for Nogoya.',
    codeLapsed: 'The 6-digit code has expired. Ask for a new one.',
  },
  twin: {
    title: 'Do you already have a Nogoya account by e\u2011mail?',
    why: 'If so, open it: your consultations and prescriptions will stay in one record.',
    no: 'No, start my record',
    yes: 'Yes, open that account',
    notFound: 'This e-mail has no record yet. Go back to try another.',
  },
  prove: {
    why: 'You can then sign in with this number, and get your reminders by SMS.',
    skip: 'Later',
  },
};
