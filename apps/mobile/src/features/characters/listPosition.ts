import type { ListItem } from '@inkgrid/core';

/** A character within the list that it was opened from, which Practice's Next walks. */
export type ListPosition = {
  items: readonly ListItem[];
  index: number;
};
