import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceSignaturePad } from './DeviceSignaturePad';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <View testID="webView" {...props} />;
    },
  };
});

const READ_SCRIPT = 'readSignature();true;';
const PNG_DATA_URL = 'data:image/png;base64,AAAA';

const getWebView = () => screen.getByTestId('webView');
const postMessage = (data) => fireEvent(getWebView(), 'message', { nativeEvent: { data } });

function renderPad() {
  mockInjectJavaScript.mockClear();
  const handlers = { onStrokeStart: jest.fn(), onStrokeEnd: jest.fn(), onChange: jest.fn() };
  render(<DeviceSignaturePad accessibilityLabel="Signature" {...handlers} />);
  return handlers;
}

it('reports the start of a stroke', () => {
  const { onStrokeStart } = renderPad();

  postMessage('BEGIN');

  expect(onStrokeStart).toHaveBeenCalled();
});

it('reads the drawing when a stroke ends', () => {
  renderPad();

  postMessage('END');

  expect(mockInjectJavaScript).toHaveBeenCalledWith(READ_SCRIPT);
});

it.each([
  ['a drawing as its PNG', PNG_DATA_URL, PNG_DATA_URL],
  ['an empty pad as null', 'EMPTY', null],
])('reports %s', (_name, message, expectedValue) => {
  const { onChange } = renderPad();

  postMessage(message);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it('ends the stroke when its touch is cancelled', () => {
  const { onStrokeEnd } = renderPad();

  fireEvent(screen.getByLabelText('Signature'), 'touchCancel');

  expect(onStrokeEnd).toHaveBeenCalled();
});

it('replaces the web view when its render process is gone', () => {
  renderPad();
  const crashedWebView = getWebView();

  fireEvent(crashedWebView, 'renderProcessGone');

  expect(getWebView() === crashedWebView).toBe(false);
});

it('reads the drawing again after the web view reloads', () => {
  renderPad();

  fireEvent(getWebView(), 'loadEnd');

  expect(mockInjectJavaScript).toHaveBeenCalledWith(READ_SCRIPT);
});

it('does not reload the web view on a render', () => {
  const handlers = renderPad();
  const { source } = getWebView().props;

  screen.rerender(<DeviceSignaturePad accessibilityLabel="Renamed" {...handlers} />);

  expect(getWebView().props.source).toBe(source);
});
