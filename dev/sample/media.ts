import type { Story } from './story';

export const addMedia = (story: Story) => void story;
