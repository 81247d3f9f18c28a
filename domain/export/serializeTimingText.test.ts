import { exportScenes } from '@/test/runExport';

const exportText = async (...scenes) => (await exportScenes('text', ...scenes)).toString();

it('writes a heading, each column and then the markers', async () => {
  const text = await exportText({
    columns: [{ timing: '1 1 2' }, { name: 'Sky', type: 'background' }],
    markers: [{ kind: 'dialogue', frame: 3, length: 5, text: 'Ready?\nGo!' }],
  });

  expect(text).toBe(`Fox and Lantern – The leap
24 fps, 96 frames (00:00:04:00)

Fox (character)
1 1–2 (2)
2 3–3 (1)

Sky (background)
(none)

Markers
dialogue 3–7 (5): Ready?
  Go!
`);
});

it('includes entries past the end of the scene', async () => {
  const text = await exportText({
    lengthFrames: 1,
    columns: [{ timing: '. . Z' }],
    markers: [{ frame: 9 }],
  });

  expect(text).toContain('Z 3–3 (1)');
  expect(text).toContain('action 9–9 (1): Crouch');
});

it('gives each scene of a project its own heading', async () => {
  const text = await exportText({ name: 'One' }, { name: 'Two' });

  expect(text.match(/^Fox and Lantern.*/gm)).toEqual([
    'Fox and Lantern – One',
    'Fox and Lantern – Two',
  ]);
});
