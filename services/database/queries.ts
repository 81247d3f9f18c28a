import { assembleLibrary, type Library } from '@/domain/library';
import type { Scene } from '@/domain/records';
import { assembleSheet, type Sheet } from '@/domain/sheet';

import type { Repository } from './repository';

export async function readLibrary(repository: Repository): Promise<Library> {
  return assembleLibrary(await repository.listAll('projects'), await repository.listAll('scenes'));
}

export async function readSheet(repository: Repository, scene: Scene): Promise<Sheet> {
  const columns = await repository.listByParentIds('columns', [scene.id]);
  return assembleSheet({
    scene,
    columns,
    exposures: await repository.listByParentIds(
      'exposures',
      columns.map(({ id }) => id),
    ),
    markers: await repository.listByParentIds('markers', [scene.id]),
    beatGroups: await repository.listByParentIds('beatGroups', [scene.id]),
  });
}
