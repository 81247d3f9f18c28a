import { serializeJson } from '@/domain/export/lazyJson';
import type { LazyText } from '@/domain/export/lazyText';
import type { ProgressCounter } from '@/domain/export/progressCounter';
import type { Sheet } from '@/domain/sheet';

import { createCellTracks, type LabelChange } from './cellTracks';
import { createMarkerTracks } from './markerTracks';

const SIGNATURE_LINE = 'exchangeDigitalTimeSheet Save Data\n';
const FORMAT_VERSION = 5;
const FIELD_IDS = { cells: 0, dialogue: 3, camera: 5 };

export interface XdtsFile {
  text: LazyText;
  labelChanges: LabelChange[];
}

/** The header takes 1 to 4 digits: those of the last number in `sceneName`, as in `Cut 024`. */
function getCutNumber(sceneName: string): string {
  return /(\d{1,4})\D*$/.exec(sceneName)?.[1] ?? '1';
}

/**
 * Writes one scene as an XDTS time sheet. `sheet` must pass `assertXdtsCompatible`.
 * `advanceProgress` receives at most one step per exposure.
 */
export async function serializeXdts(
  sheet: Sheet,
  advanceProgress: ProgressCounter,
): Promise<XdtsFile> {
  const cellTracks = await createCellTracks(sheet, advanceProgress);
  const fields = [
    { fieldId: FIELD_IDS.cells, tracks: cellTracks },
    { fieldId: FIELD_IDS.dialogue, tracks: createMarkerTracks(sheet, 'dialogue') },
    { fieldId: FIELD_IDS.camera, tracks: createMarkerTracks(sheet, 'camera') },
  ].filter(({ tracks }) => tracks.length > 0);

  const json = serializeJson({
    header: { cut: getCutNumber(sheet.scene.name), scene: '1' },
    timeTables: [
      {
        name: sheet.scene.name,
        duration: sheet.scene.lengthFrames,
        timeTableHeaders: fields.map(({ fieldId, tracks }) => ({
          fieldId,
          names: tracks.map(({ name }) => name),
        })),
        fields: fields.map(({ fieldId, tracks }) => ({
          fieldId,
          tracks: tracks.map(({ frames }, trackNo) => ({ trackNo, frames })),
        })),
      },
    ],
    version: FORMAT_VERSION,
  });
  return {
    text: [SIGNATURE_LINE, ...json],
    labelChanges: cellTracks.flatMap(({ labelChanges }) => labelChanges),
  };
}
