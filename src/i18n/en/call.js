export default {
  join: {
    open: 'Join',
    early: 'Join from {{time}}',
    closed: 'The call has closed',
    offline: 'No video while offline',
  },
};
