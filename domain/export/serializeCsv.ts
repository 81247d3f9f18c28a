import { unparse } from 'papaparse';

import type { FrameRange } from '@/domain/frameRange';
import { getSceneRange } from '@/domain/frameRange';
import type { Column, Marker } from '@/domain/records';
import type { ProjectContents, Sheet } from '@/domain/sheet';
import { formatTimecode } from '@/domain/timecode';

import type { ExportScope } from './exportFormats';
import { listFrames, splitIntoBlocks, walkExposures, walkMarkers } from './frameWalk';
import type { LazyText } from './lazyText';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern does not match a field that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatRows(rows: (string | number | undefined)[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function formatMarkers(markers: readonly Marker[]): string {
  return markers.map(({ kind, text }) => `${kind}: ${text}`).join('; ');
}

/** Keys each column by its name and by the number of earlier columns that have the same name. */
function indexColumns({ columns }: Sheet): Map<string, Column> {
  const countsByName = new Map<string, number>();
  return new Map(
    columns.map((column) => {
      const earlierCount = countsByName.get(column.name) ?? 0;
      countsByName.set(column.name, earlierCount + 1);
      return [`${earlierCount}:${column.name}`, column];
    }),
  );
}

function listLabelFields(sheet: Sheet, column: Column, block: FrameRange): string[] {
  return walkExposures(sheet, column, block).map((exposures) =>
    exposures.map(({ label }) => label).join(' / '),
  );
}

/** Writes one row per frame. Project scope adds a `scene` field and merges columns by name. */
export function serializeCsv({ project, sheets }: ProjectContents, scope: ExportScope): LazyText {
  const tableColumns = new Map(sheets.flatMap((sheet) => [...indexColumns(sheet)]));
  const listSceneFields = (field: string): string[] => (scope === 'project' ? [field] : []);

  function serializeSheet(sheet: Sheet): LazyText {
    const sheetColumns = indexColumns(sheet);
    const columns = Array.from(tableColumns.keys(), (key) => sheetColumns.get(key));
    return splitIntoBlocks(getSceneRange(sheet.scene)).map((block) => () => {
      const fieldsByColumn = [
        ...columns.map((column) => (column ? listLabelFields(sheet, column, block) : [])),
        walkMarkers(sheet, block).map(formatMarkers),
      ];
      return formatRows(
        listFrames(block).map((frame, rowIndex) => [
          ...listSceneFields(sheet.scene.name),
          frame,
          formatTimecode(frame, project.fps),
          ...fieldsByColumn.map((fields) => fields[rowIndex]),
        ]),
      );
    });
  }

  const columnNames = Array.from(tableColumns.values(), ({ name }) => name);
  const header = [...listSceneFields('scene'), 'frame', 'timecode', ...columnNames, 'markers'];
  return [BYTE_ORDER_MARK + formatRows([header]), ...sheets.flatMap(serializeSheet)];
}
