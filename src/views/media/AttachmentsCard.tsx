export const AttachmentsCard = (props: {
  ownerType: 'request' | 'asset';
  ownerId: string;
}) => void props;
