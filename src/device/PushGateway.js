/**
 * The push interface. The PUSH_GATEWAY setting names a module with this default export. With none
 * named, this one does nothing, and reminders come by the phone's own alarms and by SMS.
 */
export default {
  /**
   * Called at each launch of a signed-in app with a random token that stands for the session.
   * A service that issues its own tokens resolves with the one that the server must send to.
   */
  register: async token => token,

  /**
   * Called once, before any screen, also when the app is woken in the background. `handler` takes
   * the `notice` that the server gave its own gateway, and resolves when it has been shown.
   */
  onMessage: () => {},
};
