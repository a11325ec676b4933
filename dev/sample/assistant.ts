import type { Story } from './story';

export const addAssistant = (story: Story) => void story;
