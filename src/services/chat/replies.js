import { create } from 'zustand';

/** The message that is being answered in each thread, for as long as the thread is on screen. */
const useReplies = create(() => ({}));

export const useReplyToId = appointmentId => useReplies(replies => replies[appointmentId]);
export const replyToIdOf = appointmentId => useReplies.getState()[appointmentId];
export const setReply = (appointmentId, id) => useReplies.setState({ [appointmentId]: id });
