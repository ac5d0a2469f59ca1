import type { ReactNode } from 'react';

import { useCachedDocument } from '@/hooks/useCachedDocument';
import type { CollectionDefinition, StoredDocument } from '@domain/collection';

import { LoadPlaceholder } from './LoadPlaceholder';
import { ScrollContent, StackScreen } from './Screen';
import type { SkeletonProps } from './Skeleton';

interface DocumentLoaderProps<Model extends StoredDocument> extends SkeletonProps {
  collection: CollectionDefinition<Model>;
  documentId: string;
  /** The bar title while there is no document. */
  title: string;
  notFoundState: ReactNode;
  /** A document that fails this check is treated as missing. */
  isVisible?: (document: Model) => boolean;
  /** Takes precedence over the result cache until the server answers. */
  fallbackDocument?: Model;
  children: (document: Model) => ReactNode;
}

/** Renders a whole screen: `children` with the live document, or else its loading, error or not-found state. */
export function DocumentLoader<Model extends StoredDocument>({
  collection,
  documentId,
  title,
  notFoundState,
  isVisible = () => true,
  fallbackDocument,
  children,
  ...skeletonProps
}: DocumentLoaderProps<Model>): ReactNode {
  const result = useCachedDocument(collection, documentId);
  const document = result.isLive ? result.value : (fallbackDocument ?? result.value);
  if (document && isVisible(document)) return children(document);
  return (
    <StackScreen title={title}>
      <ScrollContent>
        {result.status === 'ready' ? notFoundState : <LoadPlaceholder state={result} {...skeletonProps} />}
      </ScrollContent>
    </StackScreen>
  );
}
