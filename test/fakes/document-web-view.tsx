import { View } from 'react-native';

export function FakeDocumentWebView() {
  return <View aria-label="Document" />;
}
