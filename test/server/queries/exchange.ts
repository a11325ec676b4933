export const samples = { ordersCreated: [[0, 1]] };
