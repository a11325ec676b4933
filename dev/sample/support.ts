import type { Story } from './story';

export const addSupport = (story: Story) => void story;
