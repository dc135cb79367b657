import { create } from 'zustand';

/** The call that is open on this phone, if any, and where its sound goes. */
export const useCurrentCall = create(() => ({
  call: null,
  /** From Join until camera and microphone are released. */
  isUnderWay: false,
  isSpeakerOn: true,
  hasHeadset: false,
}));
