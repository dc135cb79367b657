import { useState } from 'react';
import { phone } from '../phone/phone.js';

const FRAME = { flex: 1, width: '100%', border: 0, background: 'white' };

/** An iframe. The stand-in checkouts share the preview's origin, so their links can be watched. */
export function WebView({
  source,
  originWhitelist = ['http://*', 'https://*'],
  startInLoadingState,
  renderLoading,
  onShouldStartLoadWithRequest,
  onNavigationStateChange,
  onError,
}) {
  const [isLoading, setLoading] = useState(startInLoadingState);

  function onClick(event) {
    const url = event.target.closest('a')?.href;
    if (!url) return;
    const isListed = originWhitelist.some(pattern => url.startsWith(pattern.replace('*', '')));
    if (!isListed || !onShouldStartLoadWithRequest({ url })) return event.preventDefault();
    if (phone.getState().online) return;
    event.preventDefault();
    onError({ nativeEvent: { url, code: -2, description: 'net::ERR_INTERNET_DISCONNECTED' } });
  }

  function onLoad({ target: { contentDocument } }) {
    setLoading(false);
    contentDocument?.addEventListener('click', onClick);
    if (contentDocument) onNavigationStateChange({ url: contentDocument.URL, loading: false });
  }

  return (
    <>
      <iframe title="Web page" src={source.uri} onLoad={onLoad} style={FRAME} />
      {isLoading && renderLoading()}
    </>
  );
}
