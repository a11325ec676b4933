export interface SessionParams {
  SignIn: object;
  CreateCompany: object;
}
