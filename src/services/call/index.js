export const startCalls = () => () => {};
