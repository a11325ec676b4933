export interface MediaParams {
  Scan: object;
}
