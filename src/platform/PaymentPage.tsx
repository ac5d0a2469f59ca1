import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '@/constants/theme';
import { logError } from '@/lib/logging';

/**
 * The default list cancels the `about:srcdoc`, `blob:` and `data:` frames of 3-D Secure on iOS. It also passes
 * a bank app's link to `canOpenURL`, which is false for every scheme that the app does not declare.
 */
const ALL_ORIGINS = ['*'];
const PAGE_SCHEME_PATTERN = /^(?:https?|about|blob|data|javascript):/i;
const LOCAL_SCHEME_PATTERN = /^(?:file|content):/i;
/** `openURL` does not parse Android's `intent://path#Intent;scheme=bank;end`, which means `bank://path`. */
const INTENT_URL_PATTERN = /^intent:([^#]*)#Intent;(?:[^;]*;)*?scheme=([^;]+);.*$/;

export interface PaymentPageProps {
  title: string;
  url: string;
  returnUrl: string;
  onReturn: () => void;
  onLoadError: () => void;
  /** The page linked to an app, usually her bank's, that did not open. */
  onAppLinkError: () => void;
}

export function PaymentPage({
  title,
  url,
  returnUrl,
  onReturn,
  onLoadError,
  onAppLinkError,
}: PaymentPageProps): ReactNode {
  function openAppLink(linkUrl: string): void {
    const appUrl = linkUrl.replace(INTENT_URL_PATTERN, '$2:$1');
    if (LOCAL_SCHEME_PATTERN.test(appUrl)) return;
    openURL(appUrl).catch((error: unknown) => {
      logError('Opening an app from the payment page', error);
      onAppLinkError();
    });
  }

  /** Returns whether the web view loads `requestUrl`. */
  function routeRequest(requestUrl: string): boolean {
    if (requestUrl.startsWith(returnUrl)) onReturn();
    else if (PAGE_SCHEME_PATTERN.test(requestUrl)) return true;
    else openAppLink(requestUrl);
    return false;
  }

  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      startInLoadingState
      renderLoading={() => (
        <ActivityIndicator color={colors.accent} style={[StyleSheet.absoluteFill, styles.loading]} />
      )}
      onShouldStartLoadWithRequest={(request) => routeRequest(request.url)}
      // Android does not ask before a POST request, with which some processors return.
      onLoadStart={({ nativeEvent }) => {
        if (nativeEvent.url.startsWith(returnUrl)) onReturn();
      }}
      onError={onLoadError}
      // The system can end the page's process while she is in her bank's app, which leaves the view blank.
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
    />
  );
}

// The page keeps the default white background, because a bank's page may set only its black text.
const styles = StyleSheet.create({ loading: { backgroundColor: colors.background } });
