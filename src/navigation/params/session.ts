export interface SessionParams {
  SignIn: object;
}
