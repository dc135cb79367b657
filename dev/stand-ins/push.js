export const createLocalPush = deliver => ({
  async send(messages) {
    for (const { token, notice } of messages) await deliver({ channel: 'push', token, notice });
  },
});
