import type {ComponentType} from 'react';

export interface PdfViewerProps {
  path: string;
  backgroundColor: string;
  onError: (error: unknown) => void;
}

/** Fills its parent. */
export type PdfViewer = ComponentType<PdfViewerProps>;
