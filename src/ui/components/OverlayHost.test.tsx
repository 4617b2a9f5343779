import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform, Text } from 'react-native';
import { createI18n } from '../../i18n/createI18n';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';
import { showToast } from './showToast';
import { ToastHost } from './ToastHost';

const i18n = createI18n('en');

function Root({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <OverlayHost>
        <Text>Screen content</Text>
        {children}
      </OverlayHost>
      <ToastHost />
    </I18nextProvider>
  );
}

function TestSheet({ text = 'Sheet content', onClose = jest.fn() }) {
  return (
    <Sheet title="Menu" onClose={onClose}>
      <Text>{text}</Text>
    </Sheet>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('hides the screen from screen readers while a sheet is open', () => {
  render(<TestSheet />, { wrapper: Root });

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('updates the content of an open sheet', () => {
  render(<TestSheet />, { wrapper: Root });

  screen.rerender(<TestSheet text="Updated content" />);

  expect(screen.getByText('Updated content')).toBeOnTheScreen();
});

test('removes a sheet when its owner unmounts', () => {
  render(<TestSheet />, { wrapper: Root });

  screen.rerender(<></>);

  expect(screen.queryByText('Sheet content')).toBeNull();
});

test('shows a toast while a sheet is open', () => {
  render(<TestSheet />, { wrapper: Root });

  act(() => showToast('error', 'Save failed'));

  expect(screen.getByText('Save failed')).toBeOnTheScreen();
});

test('closes a sheet on a backdrop press', () => {
  const onClose = jest.fn();
  render(<TestSheet onClose={onClose} />, { wrapper: Root });

  fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('cancels a dialog on Android Back', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onCancel = jest.fn();
  render(
    <ConfirmDialog
      title="Delete?"
      message="Details"
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={onCancel}
    />,
    { wrapper: Root },
  );

  const isConsumed = addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isConsumed).toBe(true);
  expect(onCancel).toHaveBeenCalledTimes(1);
});
