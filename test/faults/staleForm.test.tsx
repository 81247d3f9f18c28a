import { screen } from '@testing-library/react-native';

import { suspendNextCommit } from '@/test/databaseFaults';
import { finishTransitions, performRowAction, pressControl, renderSheet } from '@/test/renderApp';

it('can close an exposure form after saving a drawing that an undo has removed', async () => {
  const services = await renderSheet({ lengthFrames: 8, columns: [{ name: 'Fox' }] });
  await performRowAction(1, 'Edit Fox');
  await pressControl('Save');
  const { resumeCall } = suspendNextCommit(services.database);
  await pressControl('Undo');
  await performRowAction(1, 'Edit Fox');
  resumeCall();
  await finishTransitions();

  await pressControl('Save');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  await pressControl('Close');

  expect(screen.queryByLabelText('Drawing label')).not.toBeOnTheScreen();
});
