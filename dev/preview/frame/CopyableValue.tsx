import { useState, type ReactElement } from 'react';

interface CopyableValueProps {
  value: string;
  description: string;
}

export function CopyableValue({ value, description }: CopyableValueProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  async function copyValue(): Promise<void> {
    await navigator.clipboard.writeText(value);
    setIsCopied(true);
  }

  return (
    <div className="copyable-value">
      <div>
        <code>{value}</code>
        <p>{description}</p>
      </div>
      <button className="chip" onClick={() => void copyValue()} onBlur={() => setIsCopied(false)}>
        {isCopied ? 'Copied' : 'Copy'}
      </button>
    </div>
  );
}
