import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';

const nativeModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
NativeModules.RNCWebViewModule = nativeModule;

// Jest resolves the library to its iOS component only, so each test selects one.
let mockPlatform: string;
jest.mock('react-native-webview', () => ({
  get WebView() {
    return jest.requireActual(
      `react-native-webview/src/WebView.${mockPlatform}`,
    ).default;
  },
}));

const { NativeWebView } = jest.requireActual('./NativeWebView');

function renderWebView() {
  const handlers = { onMessage: jest.fn(), onFailure: jest.fn() };
  render(<NativeWebView html="<p>Page</p>" label="Page" {...handlers} />);
  return handlers;
}

function emitNativeEvent(name: string, nativeEvent: object) {
  fireEvent(screen.getByLabelText('Page'), name, { nativeEvent });
}

describe.each([
  ['ios', 'contentProcessDidTerminate'],
  ['android', 'renderProcessGone'],
])('on %s', (platform, terminationEventName) => {
  beforeEach(() => {
    jest.clearAllMocks();
    mockPlatform = platform;
  });

  it('loads its own document', () => {
    renderWebView();

    emitNativeEvent('shouldStartLoadWithRequest', {
      url: 'https://hasp.invalid/',
      lockIdentifier: 1,
    });

    expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(
      true,
      1,
    );
  });

  it.each(['https://example.com/', 'tel:0123'])(
    'refuses navigation to %s',
    url => {
      renderWebView();

      emitNativeEvent('shouldStartLoadWithRequest', { url, lockIdentifier: 1 });

      expect(
        nativeModule.shouldStartLoadWithLockIdentifier,
      ).toHaveBeenCalledWith(false, 1);
      expect(Linking.canOpenURL).not.toHaveBeenCalled();
    },
  );

  it('passes on the text of a message from the page', () => {
    const { onMessage } = renderWebView();

    emitNativeEvent('message', { data: '{"type":"ready"}' });

    expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
  });

  it("reports the termination of the page's process", () => {
    const { onFailure } = renderWebView();

    emitNativeEvent(terminationEventName, {});

    expect(onFailure).toHaveBeenCalledTimes(1);
  });
});
