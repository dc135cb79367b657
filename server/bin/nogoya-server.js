#!/usr/bin/env node
import { runCommand } from '../src/cli/index.js';

await runCommand(process.argv.slice(2));
