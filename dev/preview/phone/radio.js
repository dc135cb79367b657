import { phone, watchSwitch } from './phone.js';

// Airplane mode for this page alone: requests and sockets fail as they do with no network.
const isOffline = () => !phone.getState().online;
const underWay = new Set();

globalThis.XMLHttpRequest = class extends XMLHttpRequest {
  send(body) {
    const cut = () => {
      this.dispatchEvent(new ProgressEvent('error'));
      this.abort();
    };
    if (isOffline()) return void setTimeout(cut);
    underWay.add(cut);
    this.addEventListener('loadend', () => underWay.delete(cut));
    super.send(body);
  }
};

globalThis.WebSocket = class extends WebSocket {
  constructor(url, protocols) {
    super(url, protocols);
    if (!this.url.endsWith('/socket')) return;
    const cut = () => this.close();
    underWay.add(cut);
    this.addEventListener('close', () => underWay.delete(cut));
    if (isOffline()) cut();
  }
};

watchSwitch('online', online => online || underWay.forEach(cut => cut()));
