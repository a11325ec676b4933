import type { Story } from './story';

export const addHistory = (story: Story) => void story;
