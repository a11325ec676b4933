export const UnsentFiles = () => null;
