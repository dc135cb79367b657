import { parseArgs } from 'node:util';
import { simulate } from './simulate.js';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    messages: { type: 'string', default: '10000' },
    restarts: { type: 'string', default: '10' },
  },
});

const result = await simulate({
  seed: values.seed,
  messages: Number(values.messages),
  serverRestarts: Number(values.restarts),
});
console.log({ ...values, ...result });
process.exitCode = Object.values(result.faults).some(Boolean) ? 1 : 0;
