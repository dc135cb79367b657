import { FIRST_SLICE, sliceAfter } from './slicePolicy';

/** Gives `pace(sendSlice)`, which sends one slice of an upload so that it does not hold up speech. */
export function paceSlices(isTalking) {
  let slice = FIRST_SLICE;
  let wasTalking = false;

  return async sendSlice => {
    if (slice.restMs > 0) await new Promise(resolve => setTimeout(resolve, slice.restMs));
    if (isTalking() && !wasTalking) slice = FIRST_SLICE;
    wasTalking = isTalking();
    const startedAt = performance.now();
    const result = await sendSlice(slice.bytes);
    slice = sliceAfter(slice, performance.now() - startedAt, { isTalking: wasTalking });
    return result;
  };
}
