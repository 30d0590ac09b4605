// Tests the bundled 360° page alone, on a touch screen.
import { expect, test, type Page } from '@playwright/test';
import { html } from '../src/components/panorama/page.generated.json';
import { createImage } from './support/images';
import { getOffsetFromCenter } from './support/panoramas';

const marker = {
  pointId: 'breaker',
  code: 'Q-101',
  name: 'Motor breaker',
  statusText: 'Tested',
  accessibleName: 'Q-101',
  direction: { yaw: 10, pitch: 0 },
  state: 'tested',
  isLive: true,
  isSelected: false,
};
/** The horizontal offset of `marker` in the initial view. */
const INITIAL_OFFSET_PX = 57;

/** Dispatches the event as react-native-webview does on Android. */
async function sendCommand(page: Page, command: object): Promise<void> {
  await page.evaluate(
    data => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(command),
  );
}

/** Moves one finger for each x coordinate, below the marker. */
async function moveFingers(
  page: Page,
  startXs: number[],
  endXs: number[],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [type, xs] of [
    ['touchStart', startXs],
    ['touchMove', endXs],
  ] as const) {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ id, x, y: 600 })),
    });
  }
}

async function getMarkerOffset(page: Page): Promise<number> {
  return (await getOffsetFromCenter(page.getByRole('button'))).x;
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await page.evaluate(() => {
    window.ReactNativeWebView = { postMessage: console.info };
  });
  await page.setContent(html);
  const imageShown = page.waitForEvent(
    'console',
    message => message.text() === '{"type":"imageShown"}',
  );
  const image = await createImage(400, 200);
  await sendCommand(page, {
    type: 'showImage',
    dataUrl: `data:image/png;base64,${image.toString('base64')}`,
    direction: { yaw: 0, pitch: 0 },
  });
  await imageShown;
  await sendCommand(page, { type: 'setMarkers', markers: [marker] });
});

test('a positive yaw is to the right of the centre', async ({ page }) => {
  expect(await getMarkerOffset(page)).toBe(INITIAL_OFFSET_PX);
});

test('a drag pans the view', async ({ page }) => {
  await moveFingers(page, [300], [200]);

  await expect.poll(() => getMarkerOffset(page)).toBeLessThan(0);
});

test('a pinch zooms the view', async ({ page }) => {
  await moveFingers(page, [170, 220], [70, 320]);

  await expect
    .poll(() => getMarkerOffset(page))
    .toBeGreaterThan(INITIAL_OFFSET_PX * 1.5);
});

test('a marker that is not live loses its green', async ({ page }) => {
  await sendCommand(page, {
    type: 'setMarkers',
    markers: [{ ...marker, isLive: false }],
  });

  await expect(page.locator('.disc')).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
  await expect(page.locator('.disc')).toHaveCSS(
    'border-color',
    'rgb(102, 112, 133)',
  );
});

test('an invalid command changes nothing', async ({ page }) => {
  await sendCommand(page, { type: 'setMarkers', markers: [{ code: 'V-1' }] });

  await expect(page.getByRole('button')).toHaveAccessibleName('Q-101');
});

test('the page cannot make a request', async ({ page }) => {
  await page.route('**', route => route.fulfill({ body: 'mock response' }));

  const request = page.evaluate(() =>
    fetch('https://hasp.invalid/', { mode: 'no-cors' }),
  );

  await expect(request).rejects.toThrow('Failed to fetch');
});
