export const startWallets = async () => ({
  env: {
    WAVE_API_KEY: 'dev',
    WAVE_WEBHOOK_SECRET: 'dev',
    ORANGE_CLIENT_ID: 'dev',
    ORANGE_CLIENT_SECRET: 'dev',
    ORANGE_MERCHANT_KEY: 'dev',
  },
  close() {},
});
