import { itemsOf, queryClient } from '@api/queryClient';
import * as threads from '@api/threads';

const { noteMessage, noteRead } = threads.inbox;
const inbox = () => queryClient.getQueryData(['threads']);
const counts = () => [
  inbox().pages[0].unreadCount,
  ...itemsOf(inbox()).map(one => `${one.id} ${one.unreadCount}`),
];
const thread = (id, unreadCount) => ({
  id,
  unreadCount,
  readSeq: 0,
  activeAt: '2027-03-01',
  lastMessage: { seq: 4 },
});
const fromDoctor = (appointmentId, seq) => ({
  appointmentId,
  seq,
  senderRole: 'doctor',
  sentAt: '2027-03-02',
});

beforeEach(() => {
  const pages = [thread('a', 2), thread('b', 0)].map(one => ({ unreadCount: 2, items: [one] }));
  queryClient.setQueryData(['threads'], { pages, pageParams: [null, 'next'] });
});

test('a new message is counted once, and brings its thread to the top', () => {
  expect([noteMessage(fromDoctor('b', 5)), noteMessage(fromDoctor('b', 5))]).toEqual([true, true]);
  expect(counts()).toEqual([3, 'b 1', 'a 2']);
});

test('reading a thread to its end takes its messages off the total', () => {
  expect([noteRead('a', 4), noteRead('a', 4)]).toEqual([true, true]);
  expect(counts()).toEqual([0, 'a 0', 'b 0']);
});

test('what cannot be worked out on the phone is left to the server', () => {
  expect([
    noteMessage(fromDoctor('b', 7)),
    noteMessage(fromDoctor('c', 1)),
    noteRead('a', 3),
  ]).toEqual([false, false, false]);
  expect(counts()).toEqual([2, 'a 2', 'b 0']);
});

test('reading part of a thread with no network takes that part off the counts', () => {
  const held = [4, 3, 2, 1].map(seq => ({ seq, senderRole: seq > 2 ? 'doctor' : 'patient' }));
  expect([noteRead('a', 3, held), noteRead('a', 3, held)]).toEqual([true, true]);
  expect(counts()).toEqual([1, 'a 1', 'b 0']);
});
