import { phone, watchSwitch } from '../../phone/phone.js';

export default {
  configure() {},
  addEventListener(listener) {
    function tell() {
      const { online, networkType } = phone.getState();
      listener({ type: online ? networkType : 'none', isConnected: online });
    }
    const stops = [watchSwitch('online', tell), watchSwitch('networkType', tell)];
    Promise.resolve().then(tell);
    return () => stops.forEach(stop => stop());
  },
};
