export const StoreHome = () => null;
