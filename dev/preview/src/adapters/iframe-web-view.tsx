import type { WebViewProps } from "@mantel/mobile/src/platform/types";
import { type ReactElement, useEffect, useImperativeHandle, useRef } from "react";

const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>";

/** A browser reports neither an iframe's navigations nor its failures, so `shouldNavigate` and `onError` are never called. */
export function IframeWebView({
  ref,
  source,
  accessibilityLabel,
  backgroundColor,
  onMessage,
  onLoad,
}: WebViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, "*") }),
    [],
  );

  useEffect(() => {
    function forwardMessage(event: MessageEvent<unknown>): void {
      const isFromPage = event.source === iframeRef.current?.contentWindow;
      if (isFromPage && typeof event.data === "string") onMessage?.(event.data);
    }
    window.addEventListener("message", forwardMessage);
    return () => window.removeEventListener("message", forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      src={"url" in source ? source.url : undefined}
      srcDoc={"html" in source ? source.html.replace("<head>", `<head>${BRIDGE_SCRIPT}`) : undefined}
      onLoad={onLoad}
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
