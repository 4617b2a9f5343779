import type { Page, ViewportSize } from '@playwright/test';
import { setFontScale } from './fontScale';

interface Variant {
  viewport: ViewportSize;
  insets: { top: number; right: number; bottom: number; left: number };
  fontScale?: number;
  language?: string;
}

export const PHONE: Variant = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const LANDSCAPE: Variant = {
  viewport: { width: 844, height: 390 },
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};

const SMALL_PHONE: Variant = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, right: 0, bottom: 0, left: 0 },
};

export const VARIANTS: Record<string, Variant> = {
  small: SMALL_PHONE,
  'small-german': { ...SMALL_PHONE, language: 'de' },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
  landscape: LANDSCAPE,
  'landscape-large-text': { ...LANDSCAPE, fontScale: 2 },
  'large-text': { ...PHONE, fontScale: 2 },
  german: { ...PHONE, language: 'de' },
  japanese: { ...PHONE, language: 'ja' },
};

export async function applyVariant(device: Page, variant: Variant): Promise<void> {
  const { viewport, insets, fontScale = 1, language = null } = variant;
  await setSafeAreaInsets(device, insets);
  await device.setViewportSize(viewport);
  await setFontScale(device, fontScale);
  await device.evaluate((language) => window.device.services.profile.setLanguage(language), language);
}

export async function setSafeAreaInsets(device: Page, insets: Variant['insets']): Promise<void> {
  const session = await device.context().newCDPSession(device);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
