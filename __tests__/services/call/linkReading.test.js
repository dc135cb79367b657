import { FIRST_READING, read } from '@services/call/engine/linkReading';

test.each([
  ['the pairs of packets that a silent voice sends are no speech', 2, 400, false],
  ['speech in the longest packets is speech', 1, 120, true],
])('%s', (name, together, everyMs, isSpeech) => {
  let reading = FIRST_READING;
  for (let at = 0; at < 10_000; at += 250) {
    const packets = together * Math.floor(at / everyMs);
    reading = read(reading, { at, voicePacketsIn: packets, voicePacketsOut: packets });
    if (at > 1000)
      expect([reading.speechAt === at, reading.isQuiet]).toEqual([isSpeech, !isSpeech]);
  }
});
