import type { Story } from './story';

export const addStock = (story: Story) => void story;
