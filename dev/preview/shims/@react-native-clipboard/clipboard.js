import { phone } from '../../phone/phone.js';

export default {
  setString(copied) {
    phone.setState({ copied });
    globalThis.navigator?.clipboard?.writeText(copied).catch(() => {});
  },
};
