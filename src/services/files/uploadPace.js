import pLimit from 'p-limit';

// A slice is silent once the system has buffered it, and Android sends one again by itself after a
// cut. This one crosses a 32 kbit/s link in about half the time after which silence ends a request.
const SLICE_BYTES = 128 * 1024;

const atFullSpeed = sendSlice => sendSlice(SLICE_BYTES);

/** Lets the slices of all uploads onto the link, one at a time. */
export function createUploadPace() {
  const inTurn = pLimit(1);
  let pace = atFullSpeed;

  return {
    /** Runs `sendSlice(mostBytes)` when its turn has come, and gives its result. */
    take: sendSlice => inTurn(() => pace(sendSlice)),

    /** Has `slower(sendSlice)` choose when each slice goes, and its size. Gives the undoing. */
    slowTo(slower) {
      pace = slower;
      return () => void (pace = atFullSpeed);
    },
  };
}

export const uploadPace = createUploadPace();
