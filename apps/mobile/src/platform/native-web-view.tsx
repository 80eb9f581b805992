import { type ReactElement, useImperativeHandle, useRef } from "react";
import { WebView } from "react-native-webview";
import type { WebViewProps } from "./types";

// Without a base URL the page's origin is opaque, so it can't read its own blob: frames. `.invalid` never resolves.
const HTML_BASE_URL = "https://page.invalid/";
// The library opens a URL outside `originWhitelist` in another app, without calling the navigation filter.
const ALL_ORIGINS = ["*"];

export function NativeWebView({
  ref,
  source,
  accessibilityLabel,
  backgroundColor,
  shouldNavigate,
  onMessage,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const isHtml = "html" in source;
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={isHtml ? { html: source.html, baseUrl: HTML_BASE_URL } : { uri: source.url }}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => (isHtml && url === HTML_BASE_URL) || shouldNavigate(url)}
      onMessage={onMessage && ((event) => onMessage(event.nativeEvent.data))}
      onLoad={onLoad}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      scrollEnabled={!isHtml}
      domStorageEnabled={!isHtml}
      textZoom={isHtml ? 100 : undefined}
      allowsBackForwardNavigationGestures={!isHtml}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      fraudulentWebsiteWarningEnabled={false}
      setSupportMultipleWindows={false}
      overScrollMode="never"
    />
  );
}
