import type { Story } from './story';

export const addPlans = (story: Story) => void story;
