import type { Project, Scene } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { formatSecondsAndFrames } from '@/domain/timecode';

import { renderFittedText, renderText } from './markup';
import { createNameNote, type Note } from './notes';
import { PAGE_MARGIN, type PageGeometry } from './pageGeometry';
import { fitText, type TextStyle } from './textFitting';

const PROJECT_STYLE: TextStyle = {
  typeface: 'sans',
  minFontSize: 7,
  maxFontSize: 10,
  maxLineCount: 2,
};
const SCENE_STYLE: TextStyle = { ...PROJECT_STYLE, minFontSize: 8, maxFontSize: 18 };
const DETAILS_FONT_SIZE = 9.5;
/** The width that is reserved on the right for the frame rate, length and page number. */
const DETAILS_WIDTH = 190;

const PROJECT_POSITION = { x: PAGE_MARGIN, centreY: 31, className: 'project' };
const SCENE_POSITION = { x: PAGE_MARGIN, centreY: 52, className: 'scene bold' };

interface PageHeader {
  notes: Note[];
  renderHeader: (pageCaption: string) => string;
}

/** Lays out the header that every page of `scene` shares. */
export function layOutPageHeader(
  project: Project,
  scene: Scene,
  { contentRight }: PageGeometry,
): PageHeader {
  const nameWidth = contentRight - PAGE_MARGIN - DETAILS_WIDTH;
  const projectName = fitText(project.name, nameWidth, PROJECT_STYLE);
  const sceneName = fitText(scene.name, nameWidth, SCENE_STYLE);
  const details = [
    `${project.fps} fps`,
    formatCount(scene.lengthFrames, 'frame'),
    formatSecondsAndFrames(scene.lengthFrames, project.fps),
  ].join(' · ');
  const detailsPosition = { x: contentRight, centreY: 40, className: 'right' };
  const captionPosition = { x: contentRight, centreY: 55, className: 'caption right bold' };

  return {
    notes: [
      ...(projectName.isTruncated ? [createNameNote(project, 'Project')] : []),
      ...(sceneName.isTruncated ? [createNameNote(scene, 'Scene')] : []),
    ],
    renderHeader: (pageCaption) =>
      renderFittedText(projectName, PROJECT_POSITION) +
      renderFittedText(sceneName, SCENE_POSITION) +
      renderText(details, DETAILS_FONT_SIZE, detailsPosition) +
      renderText(pageCaption, DETAILS_FONT_SIZE, captionPosition),
  };
}
