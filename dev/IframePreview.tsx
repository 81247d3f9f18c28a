import type { HtmlPreviewProps } from '@/services/services';
import type { CSSProperties, ReactElement } from 'react';

const STYLE: CSSProperties = { width: '100%', height: '100%', border: 0, pointerEvents: 'none' };

export function IframePreview({ html }: HtmlPreviewProps): ReactElement {
  return <iframe title="Page preview" srcDoc={html} tabIndex={-1} style={STYLE} />;
}
