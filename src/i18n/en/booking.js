export default {
  title: 'Booking',
  held: 'Held {{timer}}',
  heldUntil: 'Slot held until {{time}}',
  finish: 'Finish booking',
  offline: 'Booking and payment need a connection.',
  person: {
    label: 'Who is this for?',
    me: 'Me',
    add: 'A dependant',
    missing: 'Choose who the consultation is for.',
    beside: 'They must be beside this phone during the consultation.',
  },
  reason: {
    label: 'Reason for the visit',
    example: 'Symptoms, and since when',
    hint: '{{length}} / {{max}} · Only the doctor will read it.',
  },
  promo: {
    label: 'Promo code',
    optional: 'Optional',
    apply: 'Apply',
    remove: 'Remove',
    saving: 'You save {{amount}}.',
  },
  provider: 'Pay with',
  orange: {
    dial: 'Dial {{ussd}}',
    why: 'You will get your payment code.',
  },
  price: { fee: 'Consultation', code: 'Code {{code}}', due: 'Amount due' },
  pay: 'Pay {{amount}}',
  confirmFree: 'Confirm',
  retry: 'Retry',
  reopen: 'Reopen payment',
  payAnotherWay: 'Pay another way',
  share: {
    action: 'Someone else pays',
    message:
      'Could you pay {{amount}} for me with {{provider}}, before {{time}} (Abidjan time)? {{url}}',
  },
  release: {
    action: 'Release slot',
    title: 'Release this slot?',
    text: 'Another patient will be able to book it.',
    ifPaid: 'If you have already paid, you will be refunded.',
    confirm: 'Yes, release it',
    keep: 'Keep it',
  },
  checkout: {
    inBrowser: 'Open in browser',
    noWave:
      'The Wave app is not installed on this phone. Install it, or go back to pay another way or send the link to someone.',
    notLoaded: 'The payment page did not load',
  },
  pending: {
    title: 'Checking your payment. Do not pay again.',
    hint: 'This page will update as soon as {{provider}} answers. Not paid yet? Reopen the payment.',
  },
  mismatch: {
    title: 'Your payment is being reviewed',
    hint: 'The payment received does not match this booking. Our team is checking it and will refund it.',
  },
  failed: {
    title: 'Payment failed',
    hint: 'Check your {{provider}} balance, then try again. Your slot is still held until {{time}}.',
  },
  closed: {
    expired: 'A slot is held for 10 minutes only. Choose one again: what you wrote has been kept.',
    chooseAgain: 'Choose a slot',
  },
  confirmed: {
    title: 'Confirmed',
    received: '{{amount}} received through {{provider}}',
    open: 'View appointment',
  },
};
