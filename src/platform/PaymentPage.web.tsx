import type { CSSProperties, ReactNode } from 'react';

import type { PaymentPageProps } from './PaymentPage';

const frameStyle: CSSProperties = { flex: 1, width: '100%', border: 0 };

export function PaymentPage({ title, url, returnUrl, onReturn }: PaymentPageProps): ReactNode {
  return (
    <iframe
      title={title}
      src={url}
      allow="payment"
      style={frameStyle}
      onLoad={({ currentTarget }) => {
        // `contentDocument` is null while the frame shows the processor's origin.
        if (currentTarget.contentDocument?.URL.startsWith(returnUrl)) onReturn();
      }}
    />
  );
}
