import type { ReactElement } from 'react';

import { RowCardItem } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ScreenList } from '@/components/ScreenList';
import { StatusMessage } from '@/components/StatusMessage';
import { useTheme } from '@/components/themeContext';
import type { BackupProblem } from '@/domain/backup/backupFormat';
import { formatCount } from '@/domain/text';

export function BackupProblems({ problems }: { problems: readonly BackupProblem[] }): ReactElement {
  const tone = useTheme().getPaletteTone('red');
  return (
    <ScreenList
      header={
        <StatusMessage
          graphic="triangle-exclamation"
          tone={tone}
          title="This backup can’t be restored"
          message={`${formatCount(problems.length, 'problem')} found. Nothing was changed.`}
        />
      }
      items={problems}
      getKey={(_problem, index) => String(index)}
      estimatedItemHeight={72}
      renderItem={({ message, detail }, index) => (
        <RowCardItem isFirst={index === 0} isLast={index === problems.length - 1}>
          <ListRow icon="xmark" tone={tone} title={message} subtitle={detail} />
        </RowCardItem>
      )}
    />
  );
}
