import { useImperativeHandle } from "react";
import { View } from "react-native";

/** `props` holds the latest props, whose callbacks a test calls; `messages` holds what the app posted to the page. */
export function createFakeWebView() {
  function FakeWebView({ ref, ...props }) {
    FakeWebView.props = props;
    useImperativeHandle(ref, () => ({ postMessage: (message) => FakeWebView.messages.push(message) }), []);
    return <View testID="web-view" accessibilityLabel={props.accessibilityLabel} />;
  }
  FakeWebView.props = null;
  FakeWebView.messages = [];
  return FakeWebView;
}
