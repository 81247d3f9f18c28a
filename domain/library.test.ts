import { createProject, createScene } from '@/test/builders';

import { applyLibraryChanges, assembleLibrary } from './library';
import { addTimestamps } from './timestamps';

it('moves a project to the top when one of its scenes changes', () => {
  const olderProject = createProject({ name: 'Older', updatedAt: '2027-01-01T00:00:00Z' });
  const library = assembleLibrary([olderProject, createProject({ name: 'Newer' })], []);
  const changeSet = { scenes: { inserted: [createScene({ projectId: olderProject.id })] } };

  const { projects } = applyLibraryChanges(
    library,
    addTimestamps(library, changeSet, '2027-02-01T00:00:00Z'),
  );

  expect(projects.map(({ name }) => name)).toEqual(['Older', 'Newer']);
});
