// Each state's icon and colour. Its word comes from the translations, under the same key.

const END_BREAK = { action: 'endBreak', icon: 'play' };

/** The round button in each state of the clock. `action` also names its colour. */
export const PUNCH_LOOKS = {
  out: { action: 'clockIn', icon: 'login' },
  working: { action: 'clockOut', icon: 'logout' },
  meal: END_BREAK,
  rest: END_BREAK,
};

export const STRETCH_LOOKS = {
  work: { icon: 'sprout', color: 'primary', tone: 'info' },
  meal: { icon: 'silverware-fork-knife', color: 'tertiary', tone: 'waiting' },
  rest: { icon: 'coffee-outline', color: 'secondary', tone: 'done' },
};

export const STANDING_LOOKS = {
  open: { icon: 'timer-outline', tone: 'info' },
  closed: { icon: 'check', tone: 'done' },
  edited: { icon: 'pencil', tone: 'waiting' },
  enteredLater: { icon: 'calendar-edit', tone: 'waiting' },
  deleted: { icon: 'delete-outline', tone: 'problem' },
};

export const UPLOAD_LOOKS = {
  none: { icon: 'image-off-outline', tone: 'plain' },
  local: { icon: 'cellphone', tone: 'waiting' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  uploaded: { icon: 'cloud-check-outline', tone: 'done' },
  failed: { icon: 'cloud-alert', tone: 'problem' },
};

export const BADGE_LOOKS = {
  offline: { icon: 'cloud-off-outline', tone: 'plain' },
  pending: { icon: 'tray-arrow-up', tone: 'waiting' },
  refused: { icon: 'alert-circle-outline', tone: 'problem' },
  stopped: { icon: 'cloud-alert', tone: 'problem' },
  downloading: { icon: 'cloud-download-outline', tone: 'info' },
  synced: { icon: 'cloud-check-outline', tone: 'done' },
};
