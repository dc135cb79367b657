import { flash } from '../phone/flash.js';

export const handsetFrame = { current: null };

const phoneWindow = () => handsetFrame.current.contentWindow;

export const pressBack = () => phoneWindow().pressBack();

export const restartApp = () => phoneWindow().location.replace('./app.html');

export const signedInPatientId = () => JSON.parse(flash('keystore').getItem('session'))?.patientId;

/** Installs the app afresh, signed in when given an `account`. */
export async function reinstallApp(account) {
  // The running app must be gone first, or it would write its state back.
  await new Promise(gone => {
    handsetFrame.current.addEventListener('load', gone, { once: true });
    phoneWindow().location.replace('about:blank');
  });
  const settings = flash('async-storage').getItem('settings');
  for (const key of Object.keys(localStorage))
    if (key !== 'phone/switches') localStorage.removeItem(key);
  if (settings) flash('async-storage').setItem('settings', settings);
  if (account) {
    flash('async-storage').setItem('installed', 'yes');
    flash('keystore').setItem('session', JSON.stringify(account));
  }
  restartApp();
}

/** Pastes into the field of the phone that has the cursor. */
export function typeOnPhone(text) {
  const { document } = phoneWindow();
  const shown = [...document.querySelectorAll('input:not([readonly])')].filter(
    input => input.offsetParent,
  );
  const field = shown.includes(document.activeElement) ? document.activeElement : shown[0];
  field?.focus();
  field?.select();
  if (field) document.execCommand('insertText', false, text);
}
