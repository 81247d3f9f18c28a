import { act, fireEvent, screen } from '@testing-library/react-native';

import { createKitchenProject, readStoredProjects } from '@/test/backupFiles';
import {
  failNextCommit,
  raiseFullEndingTransaction,
  STORAGE_FULL_MESSAGE,
  suspendNextCommit,
} from '@/test/databaseFaults';
import { createFakeServices, createPickedFile } from '@/test/fakes/fakeServices';
import {
  fillField,
  finishTransitions,
  performRowAction,
  pressControl,
  renderApp,
  renderSheet,
} from '@/test/renderApp';
import { createBackupJson, formatTiming } from '@/test/sheetBuilders';

const SCENE = { lengthFrames: 8, columns: [{ name: 'Fox', timing: '1 1' }] };
const RESTORE_LABEL = 'Restore as new project';

/** After 0 ms the first tap is being saved. After 1 ms it is saved, and the exit animation runs. */
const TAP_INTERVALS_MS = [0, 1];

async function doubleTapControl(name, intervalMs) {
  const control = screen.getByRole('button', { name });
  fireEvent.press(control);
  if (intervalMs > 0) await act(() => jest.advanceTimersByTimeAsync(intervalMs));
  fireEvent.press(control);
  await finishTransitions();
}

async function readStoredTiming({ repository }) {
  const [{ sheets }] = await readStoredProjects(repository);
  return formatTiming(sheets[0]);
}

async function readProjectNames({ repository }) {
  return (await repository.listAll('projects')).map(({ name }) => name);
}

describe('a form', () => {
  async function failToSaveHold() {
    const services = await renderSheet(SCENE);
    await performRowAction(1, 'Edit Fox');
    await fillField('Drawing label', 'A7');
    failNextCommit(services.database, raiseFullEndingTransaction);
    await pressControl('Save');
    return services;
  }

  it('stays open with its values and says why after a failed save', async () => {
    const services = await failToSaveHold();

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Drawing label')).toHaveDisplayValue('A7');
    expect(await readStoredTiming(services)).toBe('1 1');
  });

  it('saves and closes on the attempt after a failed save', async () => {
    const services = await failToSaveHold();

    await pressControl('Save');

    expect(screen.queryByLabelText('Drawing label')).toBeNull();
    expect(await readStoredTiming(services)).toBe('A7 A7');
  });

  it('withdraws the error once a later attempt succeeds', async () => {
    await failToSaveHold();

    await pressControl('Save');

    expect(screen.queryByText(STORAGE_FULL_MESSAGE)).toBeNull();
  });

  it.each(TAP_INTERVALS_MS)('saves once for two taps %i ms apart', async (intervalMs) => {
    const services = await createFakeServices();
    await renderApp(services);
    await pressControl('Create project');
    await fillField('Name', 'Moth');

    await doubleTapControl('Save', intervalMs);

    expect(await readProjectNames(services)).toEqual(['Moth']);
  });
});

describe('the Sheet', () => {
  it('saves the pending keypad taps after the user leaves it', async () => {
    const services = await renderSheet(SCENE);
    await pressControl('Quick entry');
    const { resumeCall } = suspendNextCommit(services.database);
    for (const keyName of ['1f', '3f', '+1f']) await pressControl(keyName);

    await pressControl('Back');
    expect(screen.queryByRole('button', { name: '1f' })).toBeNull();
    resumeCall();
    await finishTransitions();

    expect(await readStoredTiming(services)).toBe('1 1 2 3 3 3 3');
  });
});

describe('the Restore screen', () => {
  async function pickBackup(prepareFile = (_file) => {}) {
    const services = await createFakeServices();
    const file = createPickedFile(JSON.stringify(createBackupJson([createKitchenProject()])));
    prepareFile(file);
    services.filePicker.pickFile.mockResolvedValue(file);
    await renderApp(services);
    await pressControl('Restore backup');
    return { ...services, file };
  }

  it.each(TAP_INTERVALS_MS)('restores once for two taps %i ms apart', async (intervalMs) => {
    const services = await pickBackup();

    await doubleTapControl(RESTORE_LABEL, intervalMs);

    expect(await readProjectNames(services)).toEqual(['Clay kitchen']);
  });

  it('reports a failed restore, and restores on the next attempt', async () => {
    const services = await pickBackup();
    failNextCommit(services.database, raiseFullEndingTransaction);
    await pressControl(RESTORE_LABEL);
    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();

    await pressControl(RESTORE_LABEL);

    expect(await readProjectNames(services)).toEqual(['Clay kitchen']);
  });

  it('completes a restore after the user leaves it', async () => {
    const services = await pickBackup();
    const { resumeCall } = suspendNextCommit(services.database);
    await pressControl(RESTORE_LABEL);

    await pressControl('Back');
    resumeCall();
    await finishTransitions();

    expect(screen.getByRole('button', { name: /^Clay kitchen, .*2 scenes/ })).toBeOnTheScreen();
  });

  it('reports a file that cannot be read, and releases its copy', async () => {
    const { file } = await pickBackup(({ readBytes }) =>
      readBytes.mockRejectedValue(new Error('EIO')),
    );

    expect(screen.getByText('This file couldn’t be read.')).toBeOnTheScreen();
    expect(file.releaseCopy).toHaveBeenCalledTimes(1);
  });
});
