export const SetupGuide = () => null;
