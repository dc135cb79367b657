import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

// The library's own list matches by prefix and hides other schemes from the handler.
const ANY_ORIGIN = ['*'];

/** Rejects when no app on the phone takes the address. */
export const openOutside = url => Linking.openURL(url);

/** `mayLoad(url)` is asked before a link is followed. Android skips it for forms: see `onArrive`. */
export function WebPage({ url, mayLoad, onArrive, onFailure, renderLoading }) {
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ANY_ORIGIN}
      incognito
      setSupportMultipleWindows={false}
      startInLoadingState
      renderLoading={renderLoading}
      onShouldStartLoadWithRequest={request =>
        (request.isTopFrame === false && request.url.startsWith('https:')) || mayLoad(request.url)
      }
      onNavigationStateChange={state => onArrive(state.url)}
      onError={({ nativeEvent }) => onFailure(nativeEvent.url)}
      onRenderProcessGone={() => onFailure()}
      onContentProcessDidTerminate={() => onFailure()}
    />
  );
}
