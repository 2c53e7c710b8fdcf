import type * as PdfJs from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';

import type {
  PdfViewer,
  PdfViewerProps,
} from '../../app/services/platform/PdfViewer';
import type {BrowserFileSystem} from './browserFileSystem';

const RENDER_SCALE = 1.5;

/** Set by `/vendor/pdf.js`, which uses `import.meta` and so cannot be in the Metro bundle. */
declare const pdfjsLib: typeof PdfJs;

async function loadPdfJs(): Promise<typeof PdfJs> {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    Object.assign(script, {
      type: 'module',
      src: '/vendor/pdf.js',
      onload,
      onerror,
    });
    document.head.append(script);
  });
  pdfjsLib.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.js';
  return pdfjsLib;
}

async function renderPages(file: Blob, container: HTMLElement): Promise<void> {
  const {getDocument} = await loadPdfJs();
  const pdf = await getDocument({data: await file.arrayBuffer()}).promise;
  for (
    let pageNumber = 1;
    pageNumber <= pdf.numPages && container.isConnected;
    pageNumber++
  ) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: RENDER_SCALE});
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
    canvas.dataset.testid = 'pdf-page';
    const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
    await page.render({canvasContext, viewport}).promise;
    container.append(canvas);
  }
  await pdf.destroy();
}

export function createBrowserPdfViewer(
  fileSystem: BrowserFileSystem,
): PdfViewer {
  return function BrowserPdfViewer({
    path,
    backgroundColor,
    onError,
  }: PdfViewerProps): ReactElement {
    const containerRef = useRef<HTMLDivElement>(null);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      const pages = document.createElement('div');
      pages.style.cssText = 'display: flex; flex-direction: column';
      containerRef.current?.append(pages);
      renderPages(fileSystem.readBlob(path), pages).catch(error =>
        reportError(error),
      );
      return () => pages.remove();
    }, [path]);

    return (
      <div ref={containerRef} style={{...CONTAINER_STYLE, backgroundColor}} />
    );
  };
}

const CONTAINER_STYLE: CSSProperties = {
  flex: '1 1 0',
  overflowY: 'auto',
  direction: 'ltr',
};
