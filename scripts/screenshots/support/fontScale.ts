import type { BrowserContext, Page } from '@playwright/test';

// react-native-web reports a constant fontScale of 1, and ignores maxFontSizeMultiplier.
const CONSTANT_FONT_SCALE = /fontScale: ?1,/g;

interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

interface RootFiber {
  stateNode: { current: Fiber };
}

/** Makes `Dimensions` report `window.fontScale` in the pages that `context` opens from now on. */
export async function installFontScale(context: BrowserContext): Promise<void> {
  await context.route('**/index-*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    const body = bundle.replaceAll(CONSTANT_FONT_SCALE, 'fontScale:window.fontScale??1,');
    if (body === bundle) throw new Error(`the bundle does not match ${CONSTANT_FONT_SCALE.source}`);
    await route.fulfill({ contentType: 'text/javascript; charset=utf-8', body });
  });
}

/** Reports `fontScale` to the app, and enlarges each text up to its `maxFontSizeMultiplier`. */
export async function setFontScale(device: Page, fontScale: number): Promise<void> {
  await device.evaluate((fontScale) => {
    function scaleSubtree(fiber: Fiber, inheritedScale: number): void {
      const scale = Math.min(inheritedScale, fiber.memoizedProps?.maxFontSizeMultiplier ?? Infinity);
      if (fiber.stateNode instanceof HTMLElement)
        fiber.stateNode.style.setProperty('text-size-adjust', `${100 * scale}%`);
      for (let child = fiber.child; child; child = child.sibling) scaleSubtree(child, scale);
    }

    function scaleTexts(): void {
      const properties = Object.entries(document.getElementById('root') ?? {}) as [string, RootFiber][];
      const root = properties.find(([key]) => key.startsWith('__reactContainer'))?.[1];
      if (!root) throw new Error('#root has no __reactContainer property');
      scaleSubtree(root.stateNode.current, Number(Reflect.get(window, 'fontScale')));
    }

    if (!('fontScale' in window))
      new MutationObserver(scaleTexts).observe(document.body, {
        attributeFilter: ['class'],
        childList: true,
        subtree: true,
      });
    Object.assign(window, { fontScale });
    window.visualViewport?.dispatchEvent(new Event('resize'));
    requestAnimationFrame(scaleTexts);
  }, fontScale);
}
