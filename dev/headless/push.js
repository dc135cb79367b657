let handler;

export const deliverPush = notice => handler(notice);

export default { register: async token => token, onMessage: listener => (handler = listener) };
