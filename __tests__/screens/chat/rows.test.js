import { toRows } from '@screens/chat/thread/rows';

const message = (seq, sentAt) => ({ seq, sentAt, senderRole: 'patient', clientTempId: `m${seq}` });
const keysOf = parts =>
  toRows({ messages: [], unsent: [], prescriptions: [], ...parts })
    .map(({ key }) => key)
    .reverse();

const MONDAY = '2027-03-01T23:59:00.000Z';
const TUESDAY = '2027-03-02T00:01:00.000Z';

test('days, the unread mark and a prescription fall in their places', () => {
  const keys = keysOf({
    messages: [message(2, TUESDAY), message(1, MONDAY)],
    prescriptions: [{ id: 'prescription', issuedAt: '2027-03-02T00:00:00.000Z' }],
    firstUnreadSeq: 2,
  });
  expect(keys).toEqual([
    '2027-03-01',
    'patient m1',
    '2027-03-02',
    'prescription',
    'unread',
    'patient m2',
  ]);
});

test('a prescription older than the loaded messages waits for its page', () => {
  const prescriptions = [{ id: 'prescription', issuedAt: MONDAY }];
  expect(keysOf({ messages: [message(30, TUESDAY)], prescriptions })).not.toContain('prescription');
});

test('a queued message comes last, even from a phone whose clock is behind', () => {
  const keys = keysOf({ messages: [message(1, TUESDAY)], unsent: [{ id: 'new', queuedAt: 0 }] });
  expect(keys).toEqual(['2027-03-02', 'patient m1', 'patient new']);
});

test('a stored message whose ack was lost is one bubble, and no longer queued', () => {
  const stored = message(1, MONDAY);
  const rows = toRows({
    messages: [stored],
    unsent: [{ id: 'm1', queuedAt: 0 }],
    prescriptions: [],
  });
  expect(rows.flatMap(row => row.entries ?? [])).toEqual([
    { key: 'patient m1', at: MONDAY, message: stored },
  ]);
});

test('a refused item stays at its time, and later messages come below it', () => {
  const unsent = [{ id: 'refused', queuedAt: Date.parse(MONDAY) + 1, refusal: {} }];
  const keys = keysOf({ messages: [message(2, TUESDAY), message(1, MONDAY)], unsent });
  expect(keys.slice(1)).toEqual(['patient m1', 'patient refused', '2027-03-02', 'patient m2']);
});

test('photos sent together are one album, which a caption, a pause or a withdrawal cuts', () => {
  const attachment = { mimeType: 'image/jpeg' };
  const photo = (seq, minute, body) => ({
    ...message(seq, `2027-03-01T09:${minute}:00.000Z`),
    attachment,
    body,
  });
  const messages = [
    photo(1, 10, 'Bras'),
    photo(2, 11),
    photo(3, 11, 'Dos'),
    photo(4, 30),
    photo(5, 30),
    photo(6, 30),
  ];
  const queuedAt = Date.parse(messages[5].sentAt);
  const unsent = [
    { id: 'm7', file: attachment, queuedAt },
    { id: 'w', withdraws: 'm5', queuedAt },
  ];

  const rows = toRows({ messages: messages.reverse(), unsent, prescriptions: [] });
  expect(rows.flatMap(row => row.entries?.length ?? []).reverse()).toEqual([2, 1, 1, 1, 2]);
});
