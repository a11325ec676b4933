import type { ServiceOrder } from '@models/orders/records';

export const PartsTile = (props: { order: ServiceOrder }) => void props;
