import type { PickedFiles } from '@viewmodels/media/usePickedFiles';

export const PickedFilesField = (props: { files: PickedFiles }) => void props;
