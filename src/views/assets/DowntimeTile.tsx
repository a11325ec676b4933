import type { ServiceOrder } from '@models/orders/records';

export const DowntimeTile = (props: { order: ServiceOrder }) => void props;
