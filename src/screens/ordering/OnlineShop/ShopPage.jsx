import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { EmptyState, useToast } from '../../../components';
import { useServices } from '../../../services/useServices';
import { useBackButton } from '../../../utils/hooks/useBackButton';
import { LoadingOverlay } from './LoadingOverlay';

/** While `canGoBack`, Android's back button and the iOS edge swipe act on the page. */
function usePageHistory(webViewRef, canGoBack) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useBackButton(() => webViewRef.current.goBack(), canGoBack && isFocused);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !canGoBack });
  }, [navigation, canGoBack]);
}

export function ShopPage({ url, onRetry }) {
  const { WebView, links } = useServices();
  const showToast = useToast();
  const webViewRef = useRef(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [canGoBack, setCanGoBack] = useState(false);
  usePageHistory(webViewRef, canGoBack && !hasFailed);

  function openExternalUrl(externalUrl) {
    links.openUrl(externalUrl).catch(() => showToast({ message: 'No app can open that link.' }));
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="The shop didn't load"
        hint="Check your connection, then try again."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <>
      <WebView
        ref={webViewRef}
        url={url}
        label="Online shop"
        onLoad={() => setHasLoaded(true)}
        onError={() => setHasFailed(true)}
        onHistoryChange={setCanGoBack}
        onExternalUrl={openExternalUrl}
      />
      {!hasLoaded && <LoadingOverlay />}
    </>
  );
}
