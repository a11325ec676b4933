import type { ServiceOrder } from '@models/orders/records';

export const AttachmentsTile = (props: { order: ServiceOrder }) => void props;
