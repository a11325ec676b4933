export interface MediaParams {
  Scan: object;
  OrderAttachments: { orderId: string };
  /** The owner is the record whose files it is opened among. */
  Attachment: { ownerType: string; ownerId: string; attachmentId: string };
}
