/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';

interface PhotoProps {
  url: string | null;
  /** Omitted where the product's name is beside the photo. */
  description?: string;
  isLazy?: boolean;
}

/** The stylesheet reserves the box, and draws a placeholder when it is empty. */
export function Photo({ url, description = '', isLazy = false }: PhotoProps): VNode {
  return (
    <div className="photo">{url && <img loading={isLazy ? 'lazy' : undefined} src={url} alt={description} />}</div>
  );
}
