export interface HomeParams {
  Home: object;
  More: object;
  Notifications: object;
  Outbox: object;
}
