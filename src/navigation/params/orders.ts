export interface OrderParams {
  Orders: { show?: string };
  Order: { orderId: string };
  OrderHistory: { orderId: string };
  OrderLabor: { orderId: string };
  EditOrder: { orderId: string };
  NewOrder: { assetId?: string };
  Request: { requestId: string };
  EditRequest: { requestId: string };
  /** The text fields prefill the form, as the assistant's Edit does. */
  NewRequest: {
    assetId?: string;
    locationId?: string;
    source?: string;
    followUpOrderId?: string;
    title?: string;
    description?: string;
    priority?: string;
    requestId?: string;
  };
}
