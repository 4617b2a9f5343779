import { fireEvent, render, screen } from '@testing-library/react-native';
import { QrScanner } from './QrScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test("reports a scanned code's text", () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} onError={jest.fn()} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'pairing code' });

  expect(onScan).toHaveBeenCalledWith('pairing code');
});

test('reports a camera that fails to start', () => {
  const onError = jest.fn();
  render(<QrScanner onScan={jest.fn()} onError={onError} />);

  fireEvent(screen.root, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});
