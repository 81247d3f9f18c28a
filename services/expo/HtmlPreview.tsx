import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '@/services/services';

export function HtmlPreview({ html }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      // Required for an HTML string. The document has no links and loads nothing.
      originWhitelist={['*']}
      javaScriptEnabled={false}
      scrollEnabled={false}
      textZoom={100}
    />
  );
}
