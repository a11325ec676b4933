export interface AssistantParams {
  Assistant: { orderId?: string; assetId?: string };
}
