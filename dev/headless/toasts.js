export const toasts = [];

export default { show: ({ text1 }) => toasts.push(text1) };
