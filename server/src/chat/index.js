import listMessages from './listMessages.js';
import listThreads from './listThreads.js';
import markRead from './markRead.js';
import { hurryNudges } from './nudge.js';
import relayTyping from './relayTyping.js';
import sendMessage from './sendMessage.js';
import { withdrawById, withdrawFrame } from './withdraw.js';

export default {
  routes: [listThreads, listMessages, withdrawById],
  frames: [sendMessage, withdrawFrame, markRead, relayTyping],
  jobs: [hurryNudges],
};
