import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import type { FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createApp } from '../../../src/createApp';
import { advanceScreens } from './advanceScreens';
import { standInViews } from './standInViews';

/** One launch of the whole app, operated through its screens. */
export class RenderedDevice {
  readonly app: ReturnType<typeof createApp>;
  pressCount = 0;
  private readonly user = userEvent.setup({ advanceTimers: advanceScreens });

  constructor(
    readonly platform: FakePlatform,
    readonly testID: string,
  ) {
    this.app = createApp({ platform, views: standInViews });
  }

  /** The queries, limited to this device. */
  get screen() {
    return within(screen.getByTestId(this.testID));
  }

  /** Presses the buttons in the order given. */
  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.pressControl('button', name);
  }

  pressControl(role: 'button' | 'radio' | 'switch' | 'tab', name: string | RegExp) {
    return this.pressElement(this.screen.getByRole(role, { name }));
  }

  pressElement(element: typeof screen.root) {
    this.pressCount += 1;
    return this.user.press(element);
  }

  holdButton(name: string, durationMs: number) {
    return this.user.longPress(this.screen.getByRole('button', { name }), { duration: durationMs });
  }

  /** Replaces the content of a field in one change, as a paste does. A phone truncates it to `maxLength`. */
  async enterText(label: string, text: string) {
    const field = this.screen.getByLabelText(label);
    fireEvent.changeText(field, text.slice(0, Number(field.props.maxLength ?? text.length)));
    await advanceScreens();
  }

  readPin() {
    return String(this.screen.getByRole('img', { name: /^PIN/ }).props['aria-label']).replace(/\D/g, '');
  }

  readQrCode() {
    return String(this.screen.UNSAFE_getByType(QRCode).props.value);
  }

  async scanQrCode(text: string) {
    fireEvent(this.screen.getByTestId('qr-scanner', { includeHiddenElements: true }), 'scan', text);
    await advanceScreens();
  }

  /** Moves the app to the background and back, as a visit to the system settings does. */
  async resumeApp() {
    for (const isForeground of [false, true]) {
      this.platform.lifecycle.setForeground(isForeground);
      await advanceScreens();
    }
  }

  kill() {
    this.platform.kill();
    this.app.dispose();
  }
}
