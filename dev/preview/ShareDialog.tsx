import { type ReactElement, useRef } from 'react';

import { closeSharedItem, useSharedItem } from '../browser/shareSheet';

/** Stands in for the system share sheet: it shows what was shared and offers to save it. */
export function ShareDialog(): ReactElement | null {
  const { item } = useSharedItem();
  const frameRef = useRef<HTMLIFrameElement>(null);
  if (!item) return null;
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="share-dialog"
      aria-label="Share sheet"
      onClose={closeSharedItem}
    >
      <h2>{item.fileName}</h2>
      {item.kind === 'report' ? <iframe ref={frameRef} title="Report" src={item.url} /> : null}
      {item.kind === 'image' ? <img alt="Shared" src={item.url} /> : null}
      {item.kind === 'text' ? <pre tabIndex={0}>{item.text}</pre> : null}
      <form method="dialog">
        {item.kind === 'report' ? (
          <button type="button" onClick={() => frameRef.current?.contentWindow?.print()}>
            Print or save as PDF
          </button>
        ) : (
          <a href={item.url} download={item.fileName}>
            Download
          </a>
        )}
        <button>Close</button>
      </form>
    </dialog>
  );
}
