/** The mobile money adapters, by provider. */
export const createWallets = () => ({});
