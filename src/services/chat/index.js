export const startChat = () => () => {};
