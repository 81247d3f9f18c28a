import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusMessage';
import { isStorageFullError, NewerSchemaError } from '@/services/database/databaseErrors';
import { DEFAULT_SETTINGS } from '@/state/settingsStore';

import { ThemeProvider } from './ThemeProvider';

interface Failure {
  title: string;
  message: string;
}

export function describeDatabaseFailure(error: unknown): Failure {
  if (error instanceof NewerSchemaError) {
    return {
      title: 'Holdline needs an update',
      message:
        'Your projects were saved by a newer version. They are untouched, and will open once you update the app.',
    };
  }
  if (isStorageFullError(error)) {
    return {
      title: 'Storage is full',
      message:
        'Holdline needs a little free space to open your projects. Nothing was changed. Free some space, then try again.',
    };
  }
  return {
    title: 'Your projects couldn’t be opened',
    message: 'Nothing was changed or deleted. Try again, or restart your device.',
  };
}

/** Shown instead of the app, so it depends on no store. */
export function FailureScreen({
  title,
  message,
  onRetry,
}: Failure & { onRetry: () => void }): ReactElement {
  return (
    <ThemeProvider appearance={DEFAULT_SETTINGS.appearance} accent={DEFAULT_SETTINGS.accent}>
      <Screen>
        <StatusView graphic="triangle-exclamation" title={title} message={message}>
          <Button label="Retry" icon="rotate-right" onPress={onRetry} />
        </StatusView>
      </Screen>
    </ThemeProvider>
  );
}
