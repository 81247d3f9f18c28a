function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Formats `frameCount` whole frames as HH:MM:SS:FF: 48 frames at 24 fps is `00:00:02:00`. */
export function formatDuration(frameCount: number, fps: number): string {
  const totalSeconds = Math.floor(frameCount / fps);
  const hours = padTwoDigits(Math.floor(totalSeconds / 3600));
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  return `${hours}:${minutes}:${padTwoDigits(totalSeconds % 60)}:${padTwoDigits(frameCount % fps)}`;
}

/** Returns the non-drop-frame timecode of the 1-based `frame`: frame 1 is `00:00:00:00`. */
export function formatTimecode(frame: number, fps: number): string {
  return formatDuration(frame - 1, fps);
}

/** Formats `frameCount` in seconds+frames notation: 84 frames at 24 fps is `3+12`. */
export function formatSecondsAndFrames(frameCount: number, fps: number): string {
  return `${Math.floor(frameCount / fps)}+${padTwoDigits(frameCount % fps)}`;
}
