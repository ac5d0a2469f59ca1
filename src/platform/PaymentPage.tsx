import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '@/constants/theme';

export interface PaymentPageProps {
  title: string;
  url: string;
  returnUrl: string;
  onReturn: () => void;
  onLoadError: () => void;
}

export function PaymentPage({ title, url, returnUrl, onReturn, onLoadError }: PaymentPageProps): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      style={styles.page}
      startInLoadingState
      onError={onLoadError}
      onShouldStartLoadWithRequest={(request) => {
        const isReturn = request.url.startsWith(returnUrl);
        if (isReturn) onReturn();
        return !isReturn;
      }}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.background } });
