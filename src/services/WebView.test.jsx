import { render, screen } from '@testing-library/react-native';
import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

function renderWebView() {
  const handlers = { onError: jest.fn(), onExternalUrl: jest.fn() };
  render(<WebView url="https://shop.example/?token=1" label="Shop" {...handlers} />);
  return { ...handlers, nativeProps: screen.getByLabelText('Shop').props };
}

test('loads a page of the same origin', () => {
  const { nativeProps } = renderWebView();

  expect(nativeProps.onShouldStartLoadWithRequest({ url: 'https://shop.example/cart' })).toBe(true);
});

test.each(['https://shop.example.test/', 'http://shop.example/', 'tel:123'])(
  'passes on %s instead of loading it',
  (url) => {
    const { nativeProps, onExternalUrl } = renderWebView();

    expect(nativeProps.onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onExternalUrl).toHaveBeenCalledWith(url);
  },
);

test('neither loads nor passes on an unknown scheme', () => {
  const { nativeProps, onExternalUrl } = renderWebView();

  expect(nativeProps.onShouldStartLoadWithRequest({ url: 'intent://scan' })).toBe(false);
  expect(onExternalUrl).not.toHaveBeenCalled();
});

test('loads a frame of another origin inside the page', () => {
  const { nativeProps } = renderWebView();

  const request = { url: 'https://pay.example/form', isTopFrame: false };

  expect(nativeProps.onShouldStartLoadWithRequest(request)).toBe(true);
});

test('passes on a new window of another origin', () => {
  const { nativeProps, onExternalUrl } = renderWebView();

  nativeProps.onOpenWindow({ nativeEvent: { targetUrl: 'https://help.example/' } });

  expect(onExternalUrl).toHaveBeenCalledWith('https://help.example/');
});

test.each([
  [401, 1],
  [404, 0],
  [503, 1],
])('HTTP status %i is reported as %i errors', (statusCode, expectedCount) => {
  const { nativeProps, onError } = renderWebView();

  nativeProps.onHttpError({ nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
