import type { ReactElement } from 'react';

interface FilePreviewProps {
  fileName: string;
  mimeType: string;
  url: string;
}

export function FilePreview({ fileName, mimeType, url }: FilePreviewProps): ReactElement {
  return (
    <>
      {mimeType === 'application/pdf' ? (
        <object data={`${url}#navpanes=0&view=Fit`} type={mimeType} aria-label={fileName}>
          This browser has no PDF viewer.
        </object>
      ) : (
        <img src={url} alt={fileName} />
      )}
      <div className="system-sheet-row">
        <p>{fileName}</p>
        <a className="chip" href={url} download={fileName}>
          Download
        </a>
      </div>
    </>
  );
}
