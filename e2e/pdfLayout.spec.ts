// Prints the app's own HTML in Chromium, which is also Android's print renderer.
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import range from 'lodash/range';
import times from 'lodash/times';

import { planTestExport } from '@/test/runExport';
import { createProjectContents } from '@/test/sheetBuilders';

/** iOS prints a CSS pixel about 7% larger than Android does. */
const PRINT_SCALES = [1, 1.067];
const A4_RIGHT_MARGIN = 564;

async function loadPages(page, scenes, { paperSize = 'a4', projectFields = {} } = {}) {
  const plan = await planTestExport('pdf', createProjectContents(scenes, projectFields), {
    paperSize,
  });
  await page.setContent(plan.preview.document.renderHtml(0, Infinity));
}

async function countPrintedPages(page, options) {
  return (await PDFDocument.load(await page.pdf(options))).getPageCount();
}

/** Returns the text and the em box, in points, of each element of one page that matches `selector`. */
function measureTexts(page, pageIndex, selector) {
  return page
    .locator('svg')
    .nth(pageIndex)
    .locator(selector)
    .evaluateAll((elements) =>
      elements.map((element) => {
        const { x, width } = element.getBBox();
        const fontSize = Number(element.getAttribute('font-size'));
        const top = Number(element.getAttribute('y')) - 0.85 * fontSize;
        return {
          text: element.textContent,
          left: x,
          right: x + width,
          top,
          bottom: top + fontSize,
        };
      }),
    );
}

const isInSameColumn = (first, second) => first.left < second.right && second.left < first.right;
const isInSameRow = (first, second) => first.top < second.bottom && second.top < first.bottom;
const readJoinedText = async (locator) => (await locator.allTextContents()).join('');

for (const paperSize of ['a4', 'letter']) {
  for (const scale of PRINT_SCALES) {
    test(`prints no blank page on ${paperSize} at scale ${scale}`, async ({ page }) => {
      const pageCounts = [];
      for (const lengthFrames of [48, 49, 96]) {
        await loadPages(page, [{ lengthFrames, columns: [{}] }], { paperSize });
        pageCounts.push(await countPrintedPages(page, { format: paperSize, scale }));
      }

      expect(pageCounts).toEqual([1, 2, 2]);
    });
  }
}

test('prints 48 frames under a header with the project, scene, rate and page', async ({ page }) => {
  await loadPages(page, [{}]);

  const secondPage = page.locator('svg').nth(1);
  await expect(secondPage.locator('.frame')).toHaveText(range(49, 97).map(String));
  await expect(secondPage.locator('text')).toContainText([
    'Fox and Lantern',
    'The leap',
    '24 fps · 96 frames · 4+00',
    'Page 2 of 2',
  ]);
});

test('marks the end of each scene and starts the next on a new page', async ({ page }) => {
  await loadPages(page, [
    { name: 'One', lengthFrames: 50 },
    { name: 'Two', lengthFrames: 2 },
  ]);

  await expect(page.locator('.scene')).toHaveText(['One', 'One', 'Two']);
  await expect(page.locator('svg', { hasText: 'End of scene' }).locator('.caption')).toHaveText([
    'Page 2 of 3',
    'Page 3 of 3',
  ]);
});

test('prints a marker on frame 4 once in three pages', async ({ page }) => {
  await loadPages(page, [{ lengthFrames: 100, markers: [{ frame: 4 }] }]);

  expect(await countPrintedPages(page, { format: 'a4' })).toBe(3);
  await expect(page.locator('.marker')).toHaveText(['ACTION Crouch']);
});

test('prints each label of 20 columns under its own heading', async ({ page }) => {
  const columns = times(20, (index) => ({ name: `C${index}`, timing: `L${index}` }));
  await loadPages(page, [{ lengthFrames: 48, columns }]);

  const pairsByPage = [];
  for (const pageIndex of [0, 1]) {
    const headings = await measureTexts(page, pageIndex, '.heading');
    const labels = await measureTexts(page, pageIndex, '.label');
    pairsByPage.push(
      labels.map((label) => ({
        name: headings.find((heading) => isInSameColumn(heading, label)).text,
        timing: label.text,
      })),
    );
  }

  expect(pairsByPage).toEqual([columns.slice(0, 12), columns.slice(12)]);
});

test('carries a label over a page break in parentheses', async ({ page }) => {
  await loadPages(page, [{ columns: [{ exposures: [{ label: 'BG', length: 60 }] }] }]);

  await expect(page.locator('.label')).toHaveText(['BG', '(BG)']);
});

test('prints both labels of an overlap, and the one that continues after it', async ({ page }) => {
  await loadPages(page, [
    { columns: [{ timing: 'A A A A', exposures: [{ label: 'B', startFrame: 2 }] }] },
  ]);

  await expect(page.locator('.label')).toHaveText(['A', '(A) / B', '(A)']);
});

test('draws holds, keys, breakdowns and blanks with strokes, which print without backgrounds', async ({
  page,
}) => {
  await loadPages(page, [
    { columns: [{ timing: '1 1 2 × ×', keyLabels: ['1'], breakdownLabels: ['2'] }] },
  ]);

  for (const selector of ['.hold', '.key', '.breakdown', '.blank']) {
    await expect(page.locator(selector)).toHaveCSS('stroke', 'rgb(0, 0, 0)');
    expect(
      await page.locator(selector).evaluate((shape) => shape.getTotalLength()),
    ).toBeGreaterThan(5);
  }
});

test('counts the markers that do not fit a row, and lists them in the notes', async ({ page }) => {
  const markers = times(9, (index) => ({ text: `Accent ${index}` }));
  await loadPages(page, [{ columns: times(4, () => ({})), markers }]);

  await expect(page.locator('.marker')).toHaveText('ACTION Accent 0; ACTION Accent 1 +7');
  await expect(page.locator('.note')).toHaveText(
    markers.slice(2).map(({ text }) => `Action: ${text}`),
  );
});

test('prints markup in names, labels and markers as text', async ({ page }) => {
  const text = '<i>&lt;';
  const scene = {
    name: text,
    lengthFrames: 1,
    columns: [{ name: text, timing: text }],
    markers: [{ text: text.repeat(20) }],
  };
  await loadPages(page, [scene], { projectFields: { name: `</title>${text}` } });

  await expect(page.locator('i')).toHaveCount(0);
  for (const selector of ['.project', '.scene', '.heading', '.label', '.marker', '.note'])
    expect(await readJoinedText(page.locator(selector))).toContain(text);
});

for (const phrase of ['A long leap. ', 'W', 'インサート', 'Широкий шаг ', 'щ', '🦊']) {
  test(`prints the longest texts of "${phrase}" whole and without overlap`, async ({ page }) => {
    const createText = (length) => ''.padEnd(length, phrase);
    const exposures = [1, 2].map((startFrame) => ({ startFrame, label: createText(20) }));
    const columns = times(12, () => ({ name: createText(40), exposures }));
    const markers = [{ kind: 'note', text: createText(200) }];
    const scene = { name: createText(80), lengthFrames: 48, columns, markers };
    await loadPages(page, [scene], { projectFields: { name: createText(80) } });

    const notesText = await readJoinedText(page.locator('.note'));
    expect(notesText).toContain(`Note: ${createText(200)}`);
    expect(notesText).toContain(`${createText(40)}: ${createText(20)}`);
    for (const selector of ['.project', '.scene'])
      expect(await readJoinedText(page.locator('svg').first().locator(selector))).toBe(
        createText(80),
      );
    for (const pageIndex of range(await page.locator('svg').count())) {
      const boxes = await measureTexts(page, pageIndex, 'text:not(:empty)');
      const hasOverlap = (box) =>
        boxes.some(
          (other) => other !== box && isInSameRow(box, other) && isInSameColumn(box, other),
        );
      expect(boxes.filter((box) => hasOverlap(box) || box.right > A4_RIGHT_MARGIN)).toEqual([]);
    }
  });
}
