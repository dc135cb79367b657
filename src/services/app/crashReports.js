import pLimit from 'p-limit';
import { recordIfCollecting, rewriteUncaughtErrors, setCollecting } from '@device/crashlytics';
import { usePreferences } from '@store/preferences';

const KIND = /^[A-Za-z]*Error$/;
const FRAME = /^ {4}at .*(:\d+:\d+\)?|\(native\))$/;

/** An error's kind and where it was thrown. Its message and fields may quote what a patient typed. */
function withoutText(thrown) {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const bare = new Error(KIND.test(name) ? name : 'Error');
  const frames = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .filter(line => FRAME.test(line));
  bare.stack = [String(bare), ...frames].join('\n');
  return bare;
}

/** A debug build collects nothing, and its developer needs the messages. */
export function keepTextOutOfCrashes() {
  if (!__DEV__) rewriteUncaughtErrors(withoutText);
}

export const reportCrash = error => recordIfCollecting(withoutText(error));

const inTurn = pLimit(1);

// In order, so that a quick yes and no ends on no. A failed switch is made again at the next launch.
const switchTo = isOn => inTurn(setCollecting, isOn).catch(() => {});

/** Collects crash reports for as long as the signed-in patient agrees. */
export function startCrashReports() {
  const follow = ({ sendsCrashReports }) => switchTo(sendsCrashReports === true);
  follow(usePreferences.getState());
  return [usePreferences.subscribe(follow), () => switchTo(false)];
}
