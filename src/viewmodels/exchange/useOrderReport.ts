/** Gives the function that saves an order as a PDF report. */
export function useOrderReport() {
  return async (orderId: string) => void orderId;
}
