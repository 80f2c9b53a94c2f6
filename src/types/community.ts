export interface Community {
  /** Lower-case key. */
  name: string;
  displayName: string;
  description: string;
  iconUrl: string | null;
  memberCount: number | null;
  nsfw: boolean;
}
